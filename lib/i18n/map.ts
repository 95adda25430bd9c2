import { defineTexts } from './texts';

export const map = defineTexts({ en: {}, sv: {} });
