import type { Config } from 'tailwindcss';
import { tailwindTheme } from './constants/tailwindTheme';

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: tailwindTheme,
} satisfies Config;
