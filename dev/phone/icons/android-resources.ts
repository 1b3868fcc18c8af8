import {
  BEADS_SHAPE,
  BRAND_MARK_SHAPES,
  SUN_SHAPE,
  WATER_SHAPE,
  type Shape,
} from '../../../app/ui/brand-mark-shapes';
import { PALETTES, type Colors } from '../../../app/ui/theme';

const HEADER = '<!-- Written by `npm run icons`. -->';

interface Canvas {
  sizeDp: number;
  /** In the mark's units, of which the mark takes 100. */
  viewportSize: number;
}

/** The mark takes 56 dp, inside the 66 dp that every launcher mask shows. */
const LAUNCHER_CANVAS = { sizeDp: 108, viewportSize: 192 };
/** The mark takes 120 dp, as on the app's own splash screen. */
const LAUNCH_CANVAS = { sizeDp: 288, viewportSize: 240 };
const NOTIFICATION_CANVAS = { sizeDp: 24, viewportSize: 58 };

function createPathElement({ path, strokeWidth }: Shape, color: string): string {
  const paint = strokeWidth
    ? `android:strokeColor="${color}" android:strokeWidth="${strokeWidth}" android:strokeLineCap="round"`
    : `android:fillColor="${color}"`;
  return `        <path ${paint} android:pathData="${path}" />`;
}

/** Without `colors` it draws a mask, which the system tints. */
function createVector(shapes: Shape[], { sizeDp, viewportSize }: Canvas, colors?: Colors): string {
  return `${HEADER}
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp" android:height="${sizeDp}dp"
    android:viewportWidth="${viewportSize}" android:viewportHeight="${viewportSize}">
    <group android:translateX="${viewportSize / 2}" android:translateY="${viewportSize / 2}">
${shapes.map((shape) => createPathElement(shape, colors?.[shape.color] ?? '#FFFFFF')).join('\n')}
    </group>
</vector>
`;
}

function createColorResources(colors: Record<string, string>): string {
  const elements = Object.entries(colors).map(
    ([name, color]) => `    <color name="${name}">${color}</color>\n`,
  );
  return `${HEADER}\n<resources>\n${elements.join('')}</resources>\n`;
}

/** Returns each file's content by its path in the res directory. */
export function createAndroidResources(): Record<string, string> {
  const { light, dark } = PALETTES;
  const monochromeShapes = [SUN_SHAPE, WATER_SHAPE, BEADS_SHAPE];
  const notificationShapes = [SUN_SHAPE, { ...WATER_SHAPE, strokeWidth: 3.5 }];

  return {
    'drawable/ic_launcher_foreground.xml': createVector(BRAND_MARK_SHAPES, LAUNCHER_CANVAS, light),
    'drawable/ic_launcher_monochrome.xml': createVector(monochromeShapes, LAUNCHER_CANVAS),
    'drawable/ic_notification.xml': createVector(notificationShapes, NOTIFICATION_CANVAS),
    'drawable/launch_mark.xml': createVector(BRAND_MARK_SHAPES, LAUNCH_CANVAS, light),
    'drawable-night/launch_mark.xml': createVector(BRAND_MARK_SHAPES, LAUNCH_CANVAS, dark),
    'values/colors.xml': createColorResources({
      accent: light.accent,
      background: light.background,
      launcher_background: light.background,
    }),
    'values-night/colors.xml': createColorResources({
      accent: dark.accent,
      background: dark.background,
    }),
  };
}
