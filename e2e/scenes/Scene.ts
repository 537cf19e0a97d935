import type { Page } from "playwright-core";

import type { PhoneState } from "../helpers/openPhone";

/** One screen in one state. Each scene is both photographed and audited on every display. */
export type Scene = PhoneState & {
  name: string;
  /** Leads from the app's first screen to the state, and resolves once it is shown. */
  navigate?: (page: Page) => Promise<void>;
};
