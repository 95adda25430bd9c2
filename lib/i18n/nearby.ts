import { defineTexts } from './texts';

export const nearby = defineTexts({
  en: {
    noPosition: { title: 'Where are you?', hint: 'Share your position or choose a town to see what lies nearby.' },
    locating: { title: 'Finding your position', hint: 'Check that location is on, or choose a town meanwhile.' },
    fromTown: 'Distances from {{town}}',
    chooseTown: 'Choose a town',
    changeTown: 'Change town',
    openMap: 'Open the map',
    useMyPosition: 'Use my position',
    refused: 'Location is off for this app. Allow it in the settings, or choose a town.',
    within: 'Places within {{radius}}: {{total}}',
    sparse: { title: 'Few stories here yet', hint: 'Nothing was found within {{radius}}.' },
    sparseFiltered: 'Nothing within {{radius}} matches your filter.',
    widen: 'Search within {{radius}}',
    clearFilter: 'Clear the filter',
  },
  sv: {
    noPosition: { title: 'Var är du?', hint: 'Dela din position eller välj en ort för att se vad som finns nära.' },
    locating: { title: 'Söker din position', hint: 'Se till att platstjänster är på, eller välj en ort så länge.' },
    fromTown: 'Avstånd från {{town}}',
    chooseTown: 'Välj en ort',
    changeTown: 'Byt ort',
    openMap: 'Öppna kartan',
    useMyPosition: 'Använd min position',
    refused: 'Appen får inte använda din plats. Tillåt det i inställningarna eller välj en ort.',
    within: 'Platser inom {{radius}}: {{total}}',
    sparse: { title: 'Få berättelser här än', hint: 'Inget hittades inom {{radius}}.' },
    sparseFiltered: 'Inget inom {{radius}} passar ditt filter.',
    widen: 'Sök inom {{radius}}',
    clearFilter: 'Rensa filtret',
  },
});
