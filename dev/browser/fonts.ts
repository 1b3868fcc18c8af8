const FONT_DIRECTORY = '../../assets/fonts/';

const fontUrlsByPath = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
  query: '?url',
});

/** Registers each bundled font under its file's base name, as Android does. */
export function registerFonts(): void {
  for (const [path, url] of Object.entries(fontUrlsByPath)) {
    const family = path.slice(FONT_DIRECTORY.length, -'.ttf'.length);
    document.fonts.add(new FontFace(family, `url("${url}")`));
  }
}

export async function readFont(fileName: string): Promise<Uint8Array> {
  const url = fontUrlsByPath[FONT_DIRECTORY + fileName];
  if (!url) throw new Error(`fileName "${fileName}" is not in assets/fonts`);
  const response = await fetch(url);
  return new Uint8Array(await response.arrayBuffer());
}
