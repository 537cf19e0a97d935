import type { Page } from "playwright-core";

import { clickControl, openTab, scrollScreen } from "../helpers/actions";
import type { Scene } from "./Scene";

/** Opens Settings, then presses each named button in turn. */
function openFromSettings(...buttonNames: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    await openTab(page, "Settings");
    for (const name of buttonNames) await clickControl(page, name);
  };
}

export const SETTINGS_SCENES: Scene[] = [
  { name: "settings", sampleData: "typical", navigate: openFromSettings() },
  {
    name: "settings-end",
    sampleData: "typical",
    async navigate(page) {
      await openTab(page, "Settings");
      await scrollScreen(page, 5000);
    },
  },
  { name: "settings-defaults", sampleData: "typical", navigate: openFromSettings(/^Default days/) },
  {
    name: "settings-defaults-applied",
    sampleData: "typical",
    navigate: openFromSettings(/^Default days/, "Apply to all events", "Apply"),
  },
  { name: "settings-sound", navigate: openFromSettings(/^Sound/) },
  { name: "tags", sampleData: "longContent", navigate: openFromSettings(/^Tags/) },
  { name: "tags-empty", navigate: openFromSettings(/^Tags/) },
  { name: "tag-editor", sampleData: "typical", navigate: openFromSettings(/^Tags/, /^Family,/) },
  { name: "about", navigate: openFromSettings("About") },
  {
    name: "render-error",
    navigate: async (page) => {
      await page.evaluate(() => {
        // React logs the render error, which this scene causes on purpose.
        console.error = () => undefined;
        window.preview.standIns.TimePicker = () => {
          throw new Error("Injected failure");
        };
      });
      await openFromSettings(/^Default time/)(page);
    },
  },
  {
    name: "startup-error",
    navigate: (page) =>
      page.evaluate(() => {
        window.preview.standIns.openDatabase = () => Promise.reject(new Error("disk I/O error"));
        return window.preview.relaunchApp();
      }),
  },
  {
    name: "startup-newer-database",
    navigate: (page) =>
      page.evaluate(async () => {
        const connection = await window.preview.standIns.openDatabase();
        await connection.execute("PRAGMA user_version = 99");
        return window.preview.relaunchApp();
      }),
  },
];
