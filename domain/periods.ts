export const PERIODS = [
  'stoneAge',
  'bronzeAge',
  'ironAge',
  'vikingAge',
  'middleAges',
  '1500-1800',
  '1800-1900',
  '1900-',
] as const;
export type Period = (typeof PERIODS)[number];
