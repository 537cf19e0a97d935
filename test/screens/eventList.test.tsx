import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { listPendingReminders } from "../createTestServices";
import {
  answerDialog,
  enterForeground,
  flushUpdates,
  getOpenDialog,
  listTitles,
  pressControl,
  renderApp,
  typeText,
} from "../renderApp";

const SEARCH_LABEL = "Search names, notes and tags";
const EVENTS = [
  { title: "Mum", day: 2, month: 4, tagNames: ["Family"] },
  { title: "Wedding", day: 20, month: 3, kind: "anniversary" },
  { title: "Priya", day: 11, month: 4, tagNames: ["Work"] },
];

function listVisibleTitles() {
  return screen.queryAllByText(/^(Mum|Wedding|Priya)$/).map(({ props }) => props.children);
}

async function longPressEvent(name) {
  fireEvent(screen.getByRole("button", { name }), "longPress");
  await flushUpdates();
}

test("events are ordered by days left", async () => {
  await renderApp({ events: EVENTS });
  expect(listVisibleTitles()).toEqual(["Wedding", "Mum", "Priya"]);
});

describe("search and filter", () => {
  test("acceptance: searching for a tag lists only its event", async () => {
    await renderApp({ events: EVENTS });
    await typeText(SEARCH_LABEL, "fam");
    expect(listVisibleTitles()).toEqual(["Mum"]);
  });

  test("a tag chip filters the list", async () => {
    await renderApp({ events: EVENTS });
    await pressControl("Work", "radio");
    expect(listVisibleTitles()).toEqual(["Priya"]);
  });

  test("Clear search leaves the Nothing found state, and also clears the tag", async () => {
    await renderApp({ events: EVENTS });
    await pressControl("Work", "radio");
    await typeText(SEARCH_LABEL, "Mum");
    expect(screen.getByText("Nothing found")).toBeOnTheScreen();
    await pressControl("Clear search");
    expect(listVisibleTitles()).toHaveLength(3);
  });
});

describe("multi-select", () => {
  test("acceptance: deleting two events leaves one, with only its reminders", async () => {
    const app = await renderApp({ events: EVENTS });
    await longPressEvent(/^Mum/);
    await pressControl(/^Wedding/, "checkbox");
    await pressControl("Delete 2 events");
    expect(getOpenDialog(app).title).toBe("Delete 2 events?");
    await answerDialog(app, "Delete");
    expect(listVisibleTitles()).toEqual(["Priya"]);
    expect(listPendingReminders(app).map(({ body }) => body)).toEqual([
      "Priya: in 1 day",
      "Priya: today",
    ]);
  });

  test("cancelling the confirmation deletes nothing", async () => {
    const app = await renderApp({ events: EVENTS });
    await longPressEvent(/^Mum/);
    await pressControl("Delete 1 event");
    await answerDialog(app, "Cancel");
    expect(app.getData().events).toHaveLength(3);
  });

  test("each tick plays a haptic", async () => {
    const app = await renderApp({ events: EVENTS });
    await longPressEvent(/^Mum/);
    await pressControl(/^Priya/, "checkbox");
    expect(app.device.store.getState().hapticCount).toBe(2);
  });

  test("Select all takes only the rows that match", async () => {
    const app = await renderApp({ events: EVENTS });
    await typeText(SEARCH_LABEL, "fam");
    await pressControl("Select events");
    await pressControl("Select all");
    await pressControl("Delete 1 event");
    await answerDialog(app, "Delete");
    expect(listTitles(app)).toEqual(["Wedding", "Priya"]);
  });

  test("a row that a search hides leaves the selection", async () => {
    await renderApp({ events: EVENTS });
    await longPressEvent(/^Mum/);
    await typeText(SEARCH_LABEL, "priya");
    expect(screen.getByText("0 selected")).toBeOnTheScreen();
  });

  test("a row that the filter hides leaves the selection", async () => {
    await renderApp({ events: EVENTS });
    await longPressEvent(/^Mum/);
    await pressControl("Work", "radio");
    expect(screen.getByText("0 selected")).toBeOnTheScreen();
  });
});

describe("today's date", () => {
  test("on the day, the card shows the age reached", async () => {
    await renderApp({ events: [{}], now: "2027-06-10T15:00" });
    expect(screen.getByText("Today · 10 June")).toBeOnTheScreen();
    expect(screen.getByText("turns 32 today")).toBeOnTheScreen();
  });

  test("the list rolls over at midnight", async () => {
    const app = await renderApp({ events: [{}], now: "2027-06-10T23:59" });
    app.clock.setLocalTime("2027-06-11T00:00");
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(screen.getByRole("button", { name: /in 365 days, turns 33$/ })).toBeOnTheScreen();
  });

  test("an evening west of UTC is still the day before", async () => {
    await renderApp({
      events: [{ day: 9, month: 12 }],
      now: "2027-12-08T21:00",
      timeZone: "America/New_York",
    });
    expect(screen.getByRole("button", { name: /in 1 day,/ })).toBeOnTheScreen();
  });

  test("a clock change is picked up on the next foreground", async () => {
    const app = await renderApp({ events: [{}] });
    app.clock.setLocalTime("2027-06-08T12:00");
    await enterForeground(app);
    expect(screen.getByRole("button", { name: /in 2 days,/ })).toBeOnTheScreen();
  });
});

describe("reminder banner", () => {
  test("with permission denied, it opens the system settings", async () => {
    const app = await renderApp({ permission: "denied" });
    await pressControl("Open Settings");
    expect(app.device.store.getState().openSettingsCount).toBe(1);
  });

  test("permission granted in the system settings schedules on the next foreground", async () => {
    const app = await renderApp({ events: [{}], permission: "denied" });
    app.notifier.store.setState({ permission: "granted" });
    await enterForeground(app);
    expect(screen.queryByText("Open Settings")).toBeNull();
    expect(listPendingReminders(app)).toHaveLength(2);
  });

  test("while permission was never asked, it asks", async () => {
    const app = await renderApp({ events: [{}], permission: "undetermined" });
    await pressControl("Allow");
    expect(listPendingReminders(app)).toHaveLength(2);
  });

  test("after a failed sync, it offers Retry", async () => {
    const app = await renderApp({ events: [{}] });
    jest.spyOn(app.notifier, "pending").mockRejectedValueOnce(new Error("Injected failure"));
    await enterForeground(app);
    expect(screen.getByText("Some reminders couldn’t be set.")).toBeOnTheScreen();
    await pressControl("Retry");
    expect(screen.queryByText("Some reminders couldn’t be set.")).toBeNull();
  });
});

describe("confetti", () => {
  const EVENTS_WITH_TODAY = [...EVENTS, { title: "Anna", day: 14, month: 3 }];
  const queryConfetti = () => screen.queryByTestId("confetti", { includeHiddenElements: true });

  test("today's card has a burst", async () => {
    await renderApp({ events: EVENTS_WITH_TODAY });
    expect(queryConfetti()).not.toBeNull();
  });

  test("the burst is not repeated when the card returns after a tag filter", async () => {
    await renderApp({ events: EVENTS_WITH_TODAY });
    await pressControl("Work", "radio");
    await pressControl("All", "radio");
    expect(screen.getByText("Anna")).toBeOnTheScreen();
    expect(queryConfetti()).toBeNull();
  });

  test("the burst is not repeated on the card in search results", async () => {
    await renderApp({ events: EVENTS_WITH_TODAY });
    await typeText(SEARCH_LABEL, "anna");
    const burst = within(screen.getByRole("button", { name: /^Anna/ })).queryByTestId("confetti", {
      includeHiddenElements: true,
    });
    expect(burst).toBeNull();
  });
});
