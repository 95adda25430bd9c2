/** Names under which the fonts are loaded. */
export const fonts = {
  caps: 'MateSC',
  reading: 'CrimsonText',
  strong: 'CrimsonTextSemiBold',
  italic: 'CrimsonTextItalic',
} as const;

/** Font size and line height in points. */
export const typeScale = {
  display: [28, 34],
  title: [22, 28],
  heading: [19, 24],
  body: [18, 25],
  label: [16, 20],
  note: [16, 21],
  fine: [14, 17],
} as const;
