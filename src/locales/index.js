import { createInstance } from 'i18next';

import en from './en';

const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  // Strings render as React Native text, never as HTML.
  interpolation: { escapeValue: false },
  initAsync: false,
});

/** Returns the user's text for an API error or a rejected change. */
export const translateErrorCode = (code) => i18n.t([`errors.${code}`, 'errors.unknown']);

export default i18n;
