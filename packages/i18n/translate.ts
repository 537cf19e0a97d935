import { createInstance } from "i18next";

import { englishResources } from "./resources";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof englishResources;
  }
}

const i18n = createInstance();
void i18n.init({
  lng: "en",
  resources: { en: englishResources },
  defaultNS: "common",
  initAsync: false,
  // Text is rendered natively, so HTML escaping would corrupt it.
  interpolation: { escapeValue: false },
});

/**
 * Returns the string for a key. A user's text may only fill the last placeholder of a string:
 * i18next would substitute a later placeholder inside that text.
 */
export const t = i18n.t;
