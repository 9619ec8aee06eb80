import { isolateText } from '@gatepost/api-schema';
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
  // Replaces the HTML escaping, since text is never rendered as HTML.
  interpolation: { escape: isolateText },
});
