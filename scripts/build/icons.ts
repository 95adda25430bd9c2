import path from 'node:path';
import sharp from 'sharp';
import { EMBLEM_SVG } from '@/constants/emblem';
import { palette } from '@/constants/palette';
import type { BuildStep } from './step';

const ICON_PX = 1024;

function emblemWithMargin(margin: number, background: string) {
  return sharp(Buffer.from(EMBLEM_SVG), { density: 1200 })
    .resize(ICON_PX - 2 * margin)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background });
}

export const iconsStep: BuildStep = {
  name: 'icons',
  inputs: ['constants/emblem.ts', 'constants/palette.ts', 'scripts/build/icons.ts'],
  output: 'generated/icons',
  async run(output) {
    await emblemWithMargin(90, palette.sand).flatten({ background: palette.sand }).toFile(path.join(output, 'app.png'));
    // Android masks all but the middle 61% of an adaptive icon.
    await emblemWithMargin(210, 'transparent').toFile(path.join(output, 'adaptive.png'));
  },
};
