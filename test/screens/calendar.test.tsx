import { screen, within } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { enterForeground, flushUpdates, openTab, pressControl, renderApp } from "../renderApp";

async function openCalendar(options) {
  const app = await renderApp(options);
  await openTab("Calendar");
  return app;
}

async function swipeMonth(translationX) {
  fireGestureHandler(getByGestureTestId("month-pan"), [
    { translationX: 0 },
    { translationX, velocityX: 0 },
  ]);
  await flushUpdates();
}

function getDay(name) {
  return screen.getByRole("radio", { name });
}

test("acceptance: the 14th has a dot and lists its event, whose notification shows the note", async () => {
  const events = [{ day: 14, month: 3, note: "Loves tulips", reminderOffsets: [0] }];
  const app = await openCalendar({ events, now: "2027-03-02T08:00" });
  await pressControl(/^Sunday 14 March/, "radio");
  expect(within(getDay(/^Sunday 14 March/)).getByTestId("event-dot")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Mira Vale/ })).toBeOnTheScreen();

  app.clock.setLocalTime("2027-03-14T09:00");
  expect(app.notifier.deliverDueNotifications()).toMatchObject([
    { body: "Mira Vale: today\nLoves tulips" },
  ]);
});

test("a day with several events has a count badge", async () => {
  await openCalendar({ events: Array(3).fill({ day: 20, month: 3 }) });
  expect(within(getDay("Saturday 20 March, 3 events")).getByText("3")).toBeOnTheScreen();
});

test("29 February is marked on the 28th in a common year", async () => {
  await openCalendar({ events: [{ day: 29, month: 2 }], now: "2027-02-20T08:00" });
  expect(getDay("Sunday 28 February, 1 event")).toBeOnTheScreen();
});

test("a row shows the age for the year on display", async () => {
  await openCalendar({ events: [{ day: 5, month: 12 }], now: "2027-01-10T08:00" });
  await pressControl("Previous month, December");
  expect(screen.getByText("Sat 5 December · turned 31")).toBeOnTheScreen();
});

test.each([
  [-150, "April 2027"],
  [150, "February 2027"],
  [-30, "March 2027"],
])("a swipe of %i points shows %s", async (translationX, expectedTitle) => {
  await openCalendar();
  await swipeMonth(translationX);
  expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
});

test("Today returns to the current day", async () => {
  await openCalendar();
  await pressControl("Next month, April");
  await pressControl("Today");
  expect(getDay("Sunday 14 March, Today, no events")).toBeChecked();
});

test("the first weekday follows the device", async () => {
  const app = await openCalendar();
  app.device.store.setState({ locale: { ...app.device.getLocale(), firstWeekday: 0 } });
  await enterForeground(app);
  const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
  expect(initials.map(({ props }) => props.children).join("")).toBe("SMTWTFS");
});

test("Add event on an empty day fills in that date", async () => {
  await openCalendar();
  await pressControl(/^Monday 22 March/, "radio");
  await pressControl("Add event");
  expect(screen.getByLabelText("Day")).toHaveDisplayValue("22");
  expect(screen.getByRole("button", { name: "Month, March" })).toBeOnTheScreen();
});
