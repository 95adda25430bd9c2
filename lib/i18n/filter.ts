import { defineTexts } from './texts';

export const filter = defineTexts({
  en: {
    title: 'Filters',
    active: 'Filters ({{chosen}})',
    periods: 'Period',
    themes: 'Theme',
    onSite: 'On site',
    onlyVisible: 'Only what can be seen',
    includeGone: 'Include what is gone',
    undated_one: '{{figure}} undated place is hidden while a period is chosen.',
    undated_other: '{{figure}} undated places are hidden while a period is chosen.',
    show_one: 'Show {{figure}} place',
    show_other: 'Show {{figure}} places',
    done: 'Done',
    noCounts: 'The places could not be counted just now. Your choices still apply.',
  },
  sv: {
    title: 'Filter',
    active: 'Filter ({{chosen}})',
    periods: 'Period',
    themes: 'Tema',
    onSite: 'På plats',
    onlyVisible: 'Bara det som syns',
    includeGone: 'Ta med det som är borta',
    undated_one: '{{figure}} odaterad plats döljs när en period är vald.',
    undated_other: '{{figure}} odaterade platser döljs när en period är vald.',
    show_one: 'Visa {{figure}} plats',
    show_other: 'Visa {{figure}} platser',
    done: 'Klar',
    noCounts: 'Platserna gick inte att räkna just nu. Dina val gäller ändå.',
  },
});
