import type { Page } from "playwright-core";

import { clickControl, fillField, openTab } from "../helpers/actions";
import type { Scene } from "./Scene";

async function addWish(page: Page): Promise<void> {
  await openTab(page, "Wishes");
  await clickControl(page, "Add wish");
  await fillField(page, "Wish", "Cake is on me this year, {name}. Name the day.");
  await clickControl(page, "Save");
}

export const GREETING_SCENES: Scene[] = [
  { name: "wishes", navigate: addWish },
  {
    name: "wish-editor",
    async navigate(page) {
      await addWish(page);
      await clickControl(page, /^Edit: Cake/);
    },
  },
  {
    name: "wish-editor-invalid",
    async navigate(page) {
      await openTab(page, "Wishes");
      await clickControl(page, "Add wish");
      await clickControl(page, "Save");
    },
  },
  {
    name: "greeting",
    sampleData: "typical",
    navigate: (page) => clickControl(page, /^Send greeting/),
  },
  {
    name: "greeting-long-content",
    sampleData: "longContent",
    navigate: (page) => clickControl(page, /^Send greeting to Wilhelmina/),
  },
  {
    name: "greeting-from-wish",
    async navigate(page) {
      await openTab(page, "Wishes");
      await clickControl(page, /^Use: /);
    },
  },
];
