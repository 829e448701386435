import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import sunCharacter from 'hanzi-writer-data/日.json';

import { lightColors } from '../src/lib/tokens';

const OUTPUT_DIRECTORY = 'assets/icons';
const VIEW_BOX_SIZE = 1024;

/** The bounding box of 日 in dataset coordinates, where y points up. */
const GLYPH_BOUNDS = { centerX: 504, centerY: 377, height: 716 };

interface Icon {
  fileName: string;
  pixelSize: number;
  /** As a fraction of the icon's height. */
  glyphHeight: number;
  inkColor: string;
  /** Added around each stroke, in dataset units, so that the glyph is legible when small. */
  outlineWidth: number;
  /** Absent for a transparent background. */
  tileCornerRadius?: number;
}

const DARK_INK = { inkColor: lightColors.accentFillTextColor, outlineWidth: 22 };

const ICONS: Icon[] = [
  { fileName: 'icon.png', pixelSize: 1024, glyphHeight: 0.62, tileCornerRadius: 0, ...DARK_INK },
  { fileName: 'splash.png', pixelSize: 512, glyphHeight: 0.62, tileCornerRadius: 230, ...DARK_INK },
  // Launchers show the central two thirds of an adaptive icon. Themed icons use its alpha only.
  { fileName: 'adaptive-foreground.png', pixelSize: 1024, glyphHeight: 0.41, ...DARK_INK },
  {
    fileName: 'notification.png',
    pixelSize: 96,
    glyphHeight: 0.84,
    inkColor: '#FFFFFF',
    outlineWidth: 36,
  },
];

function createSvg({ glyphHeight, inkColor, outlineWidth, tileCornerRadius }: Icon): string {
  const center = VIEW_BOX_SIZE / 2;
  const scale = (glyphHeight * VIEW_BOX_SIZE) / GLYPH_BOUNDS.height;
  const tile =
    tileCornerRadius === undefined
      ? ''
      : `<rect width="100%" height="100%" rx="${tileCornerRadius}" fill="${lightColors.accentFillColor}"/>`;

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}">
    ${tile}
    <g transform="translate(${center} ${center}) scale(${scale} ${-scale})
                  translate(${-GLYPH_BOUNDS.centerX} ${-GLYPH_BOUNDS.centerY})"
       fill="${inkColor}" stroke="${inkColor}" stroke-width="${outlineWidth}" stroke-linejoin="round">
      ${sunCharacter.strokes.map((stroke) => `<path d="${stroke}"/>`).join('')}
    </g>
  </svg>`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const icon of ICONS) {
  const outputPath = path.join(OUTPUT_DIRECTORY, icon.fileName);
  const image = new Resvg(createSvg(icon), { fitTo: { mode: 'width', value: icon.pixelSize } });
  writeFileSync(outputPath, image.render().asPng());
  console.log(`${outputPath}: ${icon.pixelSize} px`);
}
