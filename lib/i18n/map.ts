import { defineTexts } from './texts';

export const map = defineTexts({
  en: {
    label: 'Map of ancient remains',
    locateMe: 'Locate me',
    allowLocation: 'Show my position',
    noFix: 'No position yet. Check that location is on, and try under open sky.',
    locationRefused: 'Location is off for this app. The map works without it.',
    readMore: 'Read more',
    selected: 'Selected place',
    chooser: 'Places on this spot',
    showMore: 'Show more',
    importing: 'Fetching the register of ancient remains. The map fills in by itself.',
    empty: 'This server has no ancient remains yet. They appear once its operator imports the register.',
    offline: 'No connection. The map fills in when you have signal again.',
    otherLanguage: 'Svenska',
  },
  sv: {
    label: 'Karta över fornlämningar',
    locateMe: 'Hitta mig',
    allowLocation: 'Visa min position',
    noFix: 'Ingen position än. Se till att platstjänster är på och försök under öppen himmel.',
    locationRefused: 'Appen får inte använda din plats. Kartan fungerar ändå.',
    readMore: 'Läs mer',
    selected: 'Vald plats',
    chooser: 'Lämningar på den här platsen',
    showMore: 'Visa fler',
    importing: 'Hämtar fornlämningsregistret. Kartan fylls på av sig själv.',
    empty: 'Servern har inga fornlämningar än. De visas när den som driver den har läst in registret.',
    offline: 'Ingen anslutning. Kartan fylls på när du har täckning igen.',
    otherLanguage: 'English',
  },
});
