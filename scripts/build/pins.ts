import path from 'node:path';
import sharp from 'sharp';
import { PIN_SVG } from '@/constants/pinArt';
import { PIN_KINDS } from '@/domain/themes';
import type { BuildStep } from './step';

/** Three pixels to the point, for a pin drawn at 32 pt. */
const PIN_PX = 96;

export const pinsStep: BuildStep = {
  name: 'pins',
  inputs: ['constants/pinArt.ts', 'constants/palette.ts', 'scripts/build/pins.ts'],
  output: 'generated/pins',
  async run(output) {
    for (const kind of PIN_KINDS) {
      await sharp(Buffer.from(PIN_SVG[kind]), { density: 432 })
        .resize(PIN_PX)
        .toFile(path.join(output, `${kind}.png`));
    }
  },
};
