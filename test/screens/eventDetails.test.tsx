import { screen } from "@testing-library/react-native";

import { answerDialog, getOpenDialog, pressControl, renderApp, typeText } from "../renderApp";

async function openDetails(event, options = {}) {
  const app = await renderApp({ events: [event], ...options });
  await pressControl(/^Mira Vale/);
  return app;
}

test("the details show every field, the next date and both ages", async () => {
  await openDetails({
    note: "Tulips",
    phone: "+447400123456",
    tagNames: ["Family"],
    customNotificationText: "Call {name}",
  });
  const expectedTexts = [
    "Birthday · 10 June 1995",
    "Family",
    "days left",
    "88",
    "Thu",
    "10 June 2027",
    "32",
    "next age, now 31",
    "Tulips",
    "Reminders at 09:00",
    "Wed 9 June",
    "Call Mira Vale",
    "+44 7400 123456",
  ];
  expect(expectedTexts.filter((text) => screen.queryByText(text) === null)).toEqual([]);
});

test("acceptance: 29 February is shown as 28 February in a common year", async () => {
  await openDetails({ day: 29, month: 2, year: 2000 }, { now: "2027-02-20T08:00" });
  expect(screen.getByText("28 February 2027")).toBeOnTheScreen();
});

test("an event without a year shows no age", async () => {
  await openDetails({ year: null });
  expect(screen.queryByText(/next age/)).toBeNull();
});

test("a reminder that has fired is marked as passed", async () => {
  await openDetails({}, { now: "2027-06-09T12:00" });
  expect(screen.getByText("Passed")).toBeOnTheScreen();
});

test("a reminder past the nearest 60 is marked as queued", async () => {
  await renderApp({ events: [...Array(30).fill({ title: "Earlier", month: 4 }), {}] });
  await typeText("Search names, notes and tags", "Mira");
  await pressControl(/^Mira Vale/);
  expect(screen.getAllByText("Queued")).toHaveLength(2);
});

test("Delete asks, then returns to the list", async () => {
  const app = await openDetails({});
  await pressControl("Delete event");
  expect(getOpenDialog(app).title).toBe("Delete 1 event?");
  await answerDialog(app, "Delete");
  expect(screen.getByText("No dates yet")).toBeOnTheScreen();
});
