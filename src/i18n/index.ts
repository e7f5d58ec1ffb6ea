import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React and the PDF builder escape text themselves.
  interpolation: { escapeValue: false },
});

/** Translates outside React. Components use `useTranslation`. */
export const t = i18n.getFixedT(null, 'translation');
