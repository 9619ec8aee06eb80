// Renders the logo tokens to the PNG files in apps/mobile/assets.
import { LOGO, THEMES } from '@gatepost/ui/tokens';
import { Resvg } from '@resvg/resvg-js';
import { writeFile } from 'node:fs/promises';

interface IconLayout {
  /** The width of the logo, as a fraction of the image's width. */
  logoScale: number;
  /** Omitted for a transparent background. */
  backgroundRadius?: number;
}

const IMAGE_SIZE_PX = 1024;
const OUTPUT_DIRECTORY = new URL(
  '../../../apps/mobile/assets/',
  import.meta.url
);
// A launcher may mask all but the central 66 dp circle of a 108 dp adaptive icon.
const ADAPTIVE_LAYOUT: IconLayout = { logoScale: 0.64 };

const ICON_LAYOUTS: Record<string, IconLayout> = {
  'icon.png': { logoScale: 1, backgroundRadius: 0 },
  'adaptive-icon.png': ADAPTIVE_LAYOUT,
  'monochrome-icon.png': ADAPTIVE_LAYOUT,
  // Android masks the splash image with a circle.
  'splash-icon.png': { logoScale: 0.56, backgroundRadius: LOGO.cornerRadius },
};

function createLogoMarkup({ backgroundRadius }: IconLayout): string {
  const { logoBackground, logoForeground } = THEMES.light.colors;
  const size = LOGO.viewBoxSize;
  const background =
    backgroundRadius === undefined
      ? ''
      : `<rect width="${size}" height="${size}" rx="${backgroundRadius}" fill="${logoBackground}"/>`;
  return `${background}
    <path d="${LOGO.postPath}" fill="${logoForeground}"/>
    <path d="${LOGO.gatePath}" fill="none" stroke="${logoForeground}"
      stroke-width="${LOGO.gateStrokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function createIconSvg(layout: IconLayout): string {
  const size = LOGO.viewBoxSize / layout.logoScale;
  const origin = (LOGO.viewBoxSize - size) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}"
    viewBox="${origin} ${origin} ${size} ${size}">${createLogoMarkup(layout)}</svg>`;
}

for (const [fileName, layout] of Object.entries(ICON_LAYOUTS)) {
  const image = new Resvg(createIconSvg(layout)).render();
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), image.asPng());
}
