import { defineTexts } from './texts';

export const search = defineTexts({
  en: {
    field: 'Search',
    placesHeading: 'Places',
    townsHeading: 'Towns',
    noMatch: 'Nothing found',
    kinds: { town: 'Town', parish: 'Parish', municipality: 'Municipality' },
    all: {
      title: 'Find',
      placeholder: 'Place or town',
      invitation: 'What are you looking for?',
      hint: 'Type the name of a place or a town.',
      noMatchHint: 'Check the spelling, try fewer words or clear the filters.',
    },
    towns: {
      title: 'Choose a town',
      placeholder: 'Town or parish',
      invitation: 'Where are you?',
      hint: 'Distances are measured from the town you choose.',
      noMatchHint: 'Check the spelling, or try a larger town close by.',
    },
  },
  sv: {
    field: 'Sök',
    placesHeading: 'Platser',
    townsHeading: 'Orter',
    noMatch: 'Inga träffar',
    kinds: { town: 'Ort', parish: 'Socken', municipality: 'Kommun' },
    all: {
      title: 'Hitta',
      placeholder: 'Plats eller ort',
      invitation: 'Vad letar du efter?',
      hint: 'Skriv namnet på en plats eller en ort.',
      noMatchHint: 'Kontrollera stavningen, pröva färre ord eller rensa filtren.',
    },
    towns: {
      title: 'Välj ort',
      placeholder: 'Ort eller socken',
      invitation: 'Var är du?',
      hint: 'Avstånd mäts från orten du väljer.',
      noMatchHint: 'Kontrollera stavningen eller pröva en större ort i närheten.',
    },
  },
});
