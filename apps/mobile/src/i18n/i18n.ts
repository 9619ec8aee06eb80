import { createInstance } from 'i18next';
import { resources } from './resources.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources;
  }
}

export const i18n = createInstance();

// With bundled resources, `init` completes before it returns.
void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: resources },
  // Text is never rendered as HTML, so names must stay as typed.
  interpolation: { escapeValue: false },
});
