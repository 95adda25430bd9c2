import type { PinKind } from '../domain/themes';
import { palette, pinColors } from './palette';

const WHITE = palette.paper;

const solid = (path: string) => `<path d="${path}" fill="${WHITE}"/>`;
const stroke = (path: string, color: string = WHITE, width = 3.2) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const disc = (radius: number, color: string, opacity = 1) =>
  `<circle cx="32" cy="32" r="${radius}" fill="${color}" opacity="${opacity}"/>`;
const drawing = (parts: string[]) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">${parts.join('')}</svg>`;

const badge = (color: string, ...shapes: string[]) =>
  drawing([disc(32, palette.ink, 0.3), disc(30.8, WHITE), disc(27.3, color), ...shapes]);

/** Each pin on a 64 × 64 grid. The shapes tell them apart without their colours. */
export const PIN_SVG: Record<PinKind, string> = {
  // A star in a gold ring.
  curated: badge(
    palette.gold,
    disc(23, pinColors.curated),
    solid('M32 15.5l4.6 10.7 11.6 1.1-8.7 7.7 2.5 11.3-10-5.9-10 5.9 2.5-11.3-8.7-7.7 11.6-1.1z'),
  ),
  // A raised stone with the rune fé.
  runeStone: badge(
    pinColors.runeStone,
    solid('M20.5 49 20 26Q21 14 31 12q11 1 12.5 13L44 49z'),
    stroke('M28 43V21m0 7 6-6m-6 14 10-9', pinColors.runeStone, 3),
  ),
  // A rampart with its gate.
  fort: badge(pinColors.fort, solid('M16 46V18h7.5v6H28v-6h8v6h4.5v-6H48v28H37v-8a5 5 0 0 0-10 0v8z')),
  // A carved ship with its crew, under the sun.
  rockArt: badge(
    pinColors.rockArt,
    stroke('M12 26q2 11 9 11h22q7 0 9-11M15 42q3 3 7 3h22l5-3M23 37v8m18-8v8M24 37v-7m8 7v-7m8 7v-7'),
    `<circle cx="32" cy="19" r="4.5" fill="${WHITE}"/>`,
  ),
  // Three mounds.
  graveField: badge(
    pinColors.graveField,
    solid('M21 28c3-16 19-16 22 0zM11 43c2.5-16 17.5-16 20 0zM33 43c2.5-16 17.5-16 20 0z'),
  ),
  // A house with crossed gable boards.
  settlement: badge(
    pinColors.settlement,
    solid('M32 19 50 37h-5v9h-9V35h-8v11h-9v-9h-5z'),
    stroke('M27 14l10 10m0-10L27 24'),
  ),
  // A dolmen.
  grave: badge(
    pinColors.grave,
    solid('M14 29q-1-9 12-12 13-3 21 3 4 4 2 7zM18 46l2-14 8-.5 1 14.5zM36 46l1-15 7-.5 3 15.5z'),
  ),
  other: drawing([disc(13, WHITE), disc(10, pinColors.other)]),
};
