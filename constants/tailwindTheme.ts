import { palette } from './palette';
import { fonts, typeScale } from './typography';

const mapValues = <T, U>(record: Record<string, T>, change: (value: T) => U) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]));

/** The tokens as Tailwind takes them. */
export const tailwindTheme = {
  colors: { ...palette, transparent: 'transparent' },
  fontFamily: mapValues(fonts, (name) => [name]),
  fontSize: mapValues(typeScale, ([size, leading]): [string, string] => [`${size / 16}rem`, `${leading / 16}rem`]),
};
