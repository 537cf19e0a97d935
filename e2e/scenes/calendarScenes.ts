import { clickControl, openTab } from "../helpers/actions";
import type { Scene } from "./Scene";

export const CALENDAR_SCENES: Scene[] = [
  {
    name: "calendar",
    sampleData: "typical",
    async navigate(page) {
      await openTab(page, "Calendar");
      await clickControl(page, /^Saturday 20 March/, "radio");
    },
  },
  {
    name: "calendar-empty-day",
    now: "2027-09-08T08:00",
    navigate: (page) => openTab(page, "Calendar"),
  },
  {
    name: "calendar-large",
    sampleData: "large",
    now: "2027-05-14T08:00",
    navigate: (page) => openTab(page, "Calendar"),
  },
];
