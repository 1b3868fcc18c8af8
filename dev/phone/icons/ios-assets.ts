import type { Page } from '@playwright/test';
import { BRAND_MARK_SHAPES } from '../../../app/ui/brand-mark-shapes';
import { PALETTES, type Colors } from '../../../app/ui/theme';

interface Canvas {
  sizePx: number;
  /** In the mark's units, of which the mark takes 100. */
  viewportSize: number;
  isOpaque: boolean;
}

/** The App Store refuses an icon that has an alpha channel. */
const ICON_CANVAS = { sizePx: 1024, viewportSize: 124, isOpaque: true };
/** 120 pt at 3x, as on the app's own splash screen. */
const LAUNCH_CANVAS = { sizePx: 360, viewportSize: 100, isOpaque: false };

async function renderMark(page: Page, colors: Colors, canvas: Canvas): Promise<Buffer> {
  const { sizePx, viewportSize, isOpaque } = canvas;
  const paths = BRAND_MARK_SHAPES.map(({ path, color, strokeWidth }) =>
    strokeWidth
      ? `<path d="${path}" stroke="${colors[color]}" stroke-width="${strokeWidth}" />`
      : `<path d="${path}" fill="${colors[color]}" />`,
  );
  const viewBox = [-viewportSize / 2, -viewportSize / 2, viewportSize, viewportSize].join(' ');
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`
    <body style="margin: 0; background: ${isOpaque ? colors.background : 'none'}">
      <svg viewBox="${viewBox}" stroke-linecap="round" display="block">${paths.join('')}</svg>
    </body>`);
  return page.screenshot({ omitBackground: !isOpaque });
}

function createContentsJson(listName: 'images' | 'colors', light: object, dark: object): string {
  const appearances = [{ appearance: 'luminosity', value: 'dark' }];
  const contents = {
    [listName]: [
      { idiom: 'universal', ...light },
      { idiom: 'universal', appearances, ...dark },
    ],
    info: { author: 'xcode', version: 1 },
  };
  return `${JSON.stringify(contents, null, 2)}\n`;
}

function createImageSetJson(attributes: object): string {
  const light = { ...attributes, filename: 'light.png' };
  return createContentsJson('images', light, { ...attributes, filename: 'dark.png' });
}

/** `hexColor` is in #RRGGBB form. */
function createColorEntry(hexColor: string): object {
  const [red, green, blue] = [1, 3, 5].map((index) => `0x${hexColor.slice(index, index + 2)}`);
  return { color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } } };
}

/** Returns each file's content by its path in the asset catalog. */
export async function createIosAssets(page: Page): Promise<Record<string, string | Buffer>> {
  const { light, dark } = PALETTES;
  return {
    'AppIcon.appiconset/Contents.json': createImageSetJson({ platform: 'ios', size: '1024x1024' }),
    'AppIcon.appiconset/light.png': await renderMark(page, light, ICON_CANVAS),
    'AppIcon.appiconset/dark.png': await renderMark(page, dark, ICON_CANVAS),
    'LaunchMark.imageset/Contents.json': createImageSetJson({ scale: '3x' }),
    'LaunchMark.imageset/light.png': await renderMark(page, light, LAUNCH_CANVAS),
    'LaunchMark.imageset/dark.png': await renderMark(page, dark, LAUNCH_CANVAS),
    'Background.colorset/Contents.json': createContentsJson(
      'colors',
      createColorEntry(light.background),
      createColorEntry(dark.background),
    ),
  };
}
