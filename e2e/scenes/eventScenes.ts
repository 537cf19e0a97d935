import type { Page } from "playwright-core";

import { clickControl, fillField, scrollScreen } from "../helpers/actions";
import type { Scene } from "./Scene";

/** Searching first brings the event into view, whatever the size of the screen. */
async function openEvent(page: Page, title: string): Promise<void> {
  await fillField(page, "Search names, notes and tags", title);
  await clickControl(page, new RegExp(`^${title}`));
  await page.getByRole("button", { name: "Edit" }).waitFor();
}

function setPermission(page: Page, permission: "denied" | "undetermined"): Promise<void> {
  return page.evaluate((value) => {
    const { notifier, device } = window.preview.standIns;
    notifier.store.setState({ permission: value });
    device.enterForeground();
  }, permission);
}

export const EVENT_SCENES: Scene[] = [
  { name: "onboarding", isFirstLaunch: true },
  { name: "events", sampleData: "typical" },
  { name: "events-empty" },
  { name: "events-permission-denied", navigate: (page) => setPermission(page, "denied") },
  {
    name: "events-permission-not-asked",
    sampleData: "typical",
    navigate: (page) => setPermission(page, "undetermined"),
  },
  {
    name: "events-next-up",
    sampleData: "typical",
    async navigate(page) {
      await page.evaluate(() => window.preview.moveClock(Date.parse("2027-03-15T07:00Z")));
      await clickControl(page, "Dismiss");
    },
  },
  { name: "events-long-content", sampleData: "longContent" },
  {
    name: "events-long-content-end",
    sampleData: "longContent",
    navigate: (page) => scrollScreen(page, 5000),
  },
  { name: "events-large", sampleData: "large", navigate: (page) => scrollScreen(page, 1500) },
  {
    name: "events-search",
    sampleData: "typical",
    navigate: (page) => fillField(page, "Search names, notes and tags", "fam"),
  },
  {
    name: "events-search-many",
    sampleData: "large",
    navigate: (page) => fillField(page, "Search names, notes and tags", "marsh"),
  },
  {
    name: "events-no-results",
    sampleData: "typical",
    navigate: (page) => fillField(page, "Search names, notes and tags", "zebra"),
  },
  {
    name: "events-selection",
    sampleData: "typical",
    async navigate(page) {
      await clickControl(page, "Select events");
      await clickControl(page, /^Marcus/, "checkbox");
    },
  },
  { name: "details", sampleData: "typical", navigate: (page) => openEvent(page, "Marcus") },
  { name: "details-queued", sampleData: "medium", navigate: (page) => openEvent(page, "Zoë") },
  {
    name: "details-long-content",
    sampleData: "longContent",
    navigate: (page) => openEvent(page, "Wilhelmina"),
  },
  {
    name: "details-long-content-end",
    sampleData: "longContent",
    async navigate(page) {
      await openEvent(page, "Wilhelmina");
      await scrollScreen(page, 5000);
    },
  },
  {
    name: "details-not-found",
    navigate: (page) =>
      page.evaluate(() => window.preview.standIns.deepLinks.openUrl("candleday://event/missing")),
  },
  {
    name: "editor-new",
    sampleData: "typical",
    navigate: (page) => clickControl(page, "Add event"),
  },
  {
    name: "editor-month",
    async navigate(page) {
      await clickControl(page, "Add event");
      await clickControl(page, "Month");
    },
  },
  {
    name: "editor-invalid-date",
    sampleData: "typical",
    async navigate(page) {
      await clickControl(page, "Add event");
      await fillField(page, "Title", "Grandpa Joe");
      await fillField(page, "Day", "31");
      await clickControl(page, "Month");
      await clickControl(page, "April", "radio");
      await clickControl(page, "Save");
    },
  },
  {
    name: "editor-long-content",
    sampleData: "longContent",
    async navigate(page) {
      await openEvent(page, "Wilhelmina");
      await clickControl(page, "Edit");
      await clickControl(page, "New tag");
    },
  },
  {
    name: "editor-invalid-phone",
    sampleData: "longContent",
    async navigate(page) {
      await openEvent(page, "Wilhelmina");
      await clickControl(page, "Edit");
      await fillField(page, "Phone", "12");
      await clickControl(page, "Save");
    },
  },
];
