import { createInstance } from 'i18next';
import { en } from '../../../src/i18n/en';
import type { Language } from '../../../src/i18n/i18n';
import { zh } from '../../../src/i18n/zh';

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, zh: { translation: zh } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** The app's texts, for locators in steps that tests and scenes share. */
export const getTranslator = (language: Language = 'en') => i18n.getFixedT(language);
