import { palette, pinColors } from './palette';

/** Our emblem on a 64 × 64 grid: a rune stone with its serpent band, before a mound. */
export const EMBLEM_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
<circle cx="32" cy="32" r="30" fill="${palette.vellum}"/>
<circle cx="46" cy="23" r="4.5" fill="${palette.gold}"/>
<path d="M27 48c6-11 19-14 33.5-7L55 51z" fill="${palette.sage}"/>
<path d="M19 50 17.5 25Q18 13 28 10.5 38 10 39.5 22L41 50z" fill="${palette.muted}"/>
<path d="M23.5 44 22.5 26Q23 17.5 28.5 16 34 16 34.7 24L35.5 44" fill="none" stroke="${palette.vellum}" stroke-width="2" stroke-linecap="round"/>
<path d="M28.7 41V24m0 7.5 3.3-4m-3.3 4-3.3-4" fill="none" stroke="${palette.sand}" stroke-width="1.8" stroke-linecap="round"/>
<path d="M6.6 48Q32 42 57.4 48A30 30 0 0 1 6.6 48z" fill="${pinColors.grave}"/>
<circle cx="32" cy="32" r="30" fill="none" stroke="${palette.umber}" stroke-width="2.5"/>
</svg>`;
