import { createInstance } from 'i18next';

import { englishTranslation } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishTranslation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: englishTranslation } },
  initAsync: false,
  // React Native renders strings as plain text. HTML output escapes its own input.
  interpolation: { escapeValue: false },
});
