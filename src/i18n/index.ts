import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from '../locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});

// Starting Intl.NumberFormat takes a twentieth of an open, and our counts need only their commas.
i18next.services.formatter?.add('number', (count: number) =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ','),
);
