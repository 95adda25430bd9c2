import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { inflateSync } from 'node:zlib';
import { Font } from 'fonteditor-core';
import { fonts } from '@/constants/typography';
import type { BuildStep } from './step';

const CRIMSON_CUTS = {
  [fonts.reading]: '400Regular',
  [fonts.strong]: '600SemiBold',
  [fonts.italic]: '400Regular_Italic',
};

/** One TTF for each name in `fonts`. Mate SC is published as WOFF, which phones cannot load. */
export const fontsStep: BuildStep = {
  name: 'fonts',
  inputs: ['constants/typography.ts', 'scripts/build/fonts.ts'],
  output: 'generated/fonts',
  run(output) {
    for (const [name, cut] of Object.entries(CRIMSON_CUTS)) {
      const source = `node_modules/@expo-google-fonts/crimson-text/${cut}/CrimsonText_${cut}.ttf`;
      copyFileSync(source, path.join(output, `${name}.ttf`));
    }
    const woff = readFileSync('node_modules/@fontsource/mate-sc/files/mate-sc-latin-400-normal.woff');
    const mate = Font.create(woff, {
      type: 'woff',
      hinting: true,
      kerning: true,
      inflate: (packed) => [...inflateSync(Uint8Array.from(packed))],
    });
    const ttf = mate.write({ type: 'ttf', hinting: true, kerning: true, toBuffer: true });
    writeFileSync(path.join(output, `${fonts.caps}.ttf`), ttf);
  },
};
