import { fontsStep } from './fonts';
import type { BuildStep } from './step';

export const mapAssetsStep: BuildStep = {
  name: 'map',
  inputs: ['scripts/build/mapAssets.ts'],
  needs: [fontsStep],
  output: 'generated/map',
  run() {},
};
