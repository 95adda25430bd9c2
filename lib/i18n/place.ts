import { defineTexts } from './texts';

export const place = defineTexts({ en: {}, sv: {} });
