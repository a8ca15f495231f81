import { isolate } from '@stoopside/contract';
import { createInstance } from 'i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Text is never read as markup, but a right-to-left value could reorder the sentence around it.
  interpolation: { escape: isolate },
});

export const t = i18n.t;
