import { act, fireEvent, screen } from "@testing-library/react-native";

import { updateEvent } from "../../apps/mobile/src/stores/eventActions";
import { buildDraft } from "../buildEvent";
import { answerDialog, flushUpdates, pressControl, renderApp, typeText } from "../renderApp";

const SEARCH_LABEL = "Search names, notes and tags";
const GUEST_TITLES = Array.from({ length: 9 }, (_, index) => `Guest ${index + 1}`);
const EVENTS = [
  { title: "Host", day: 1, month: 4 },
  ...GUEST_TITLES.map((title, index) => ({ title, day: index + 1, month: 5 })),
];

function listVisibleTitles() {
  return screen.queryAllByText(/^(Host|Guest \d)$/).map(({ props }) => props.children);
}

async function waitForTypingPause() {
  await act(() => jest.advanceTimersByTimeAsync(300));
}

test("the first seven results render without a delay", async () => {
  await renderApp({ events: EVENTS });
  fireEvent(screen.getByLabelText(SEARCH_LABEL), "focus");
  fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), "guest");
  expect(listVisibleTitles()).toEqual(GUEST_TITLES.slice(0, 7));
});

test("the other results follow once typing pauses", async () => {
  await renderApp({ events: EVENTS });
  fireEvent(screen.getByLabelText(SEARCH_LABEL), "focus");
  await typeText(SEARCH_LABEL, "guest");
  await waitForTypingPause();
  expect(listVisibleTitles()).toEqual(GUEST_TITLES);
});

test("a narrower query leaves no earlier result", async () => {
  await renderApp({ events: EVENTS });
  await typeText(SEARCH_LABEL, "guest");
  await typeText(SEARCH_LABEL, "guest 5");
  await waitForTypingPause();
  expect(listVisibleTitles()).toEqual(["Guest 5"]);
});

test("the whole list returns with the keystroke that clears the query", async () => {
  await renderApp({ events: EVENTS });
  await typeText(SEARCH_LABEL, "host");
  fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), "");
  expect(listVisibleTitles()).toEqual(["Host", ...GUEST_TITLES]);
});

test("deleting a leading result moves the next one up", async () => {
  const app = await renderApp({ events: EVENTS });
  await typeText(SEARCH_LABEL, "guest");
  await pressControl("Select events");
  await pressControl(/^Guest 1/, "checkbox");
  await pressControl("Delete 1 event");
  await answerDialog(app, "Delete");
  expect(listVisibleTitles()).toEqual(GUEST_TITLES.slice(1));
});

test("a result of the previous query cannot be selected during the debounce", async () => {
  await renderApp({ events: EVENTS });
  await pressControl("Select events");
  await typeText(SEARCH_LABEL, "guest");
  await typeText(SEARCH_LABEL, "guest 1");
  await pressControl(/^Guest 9/, "checkbox");
  expect(screen.getByText("0 selected")).toBeOnTheScreen();
});

test("an edit that ends a match removes the result", async () => {
  const app = await renderApp({ events: EVENTS });
  await typeText(SEARCH_LABEL, "guest");
  const { id } = app.getData().events.find(({ title }) => title === "Guest 1");
  await act(() => updateEvent(app.context, id, buildDraft({ title: "Host" })));
  await flushUpdates();
  expect(listVisibleTitles()).toEqual(GUEST_TITLES.slice(1));
});

test("an import's notice ends the search that would hide it", async () => {
  const app = await renderApp({ events: EVENTS });
  await typeText(SEARCH_LABEL, "guest");
  const notice = { message: "0 added, 10 skipped", hasWarning: false };
  act(() => app.context.noticeStore.setState({ notice }));
  await flushUpdates();
  expect(screen.getByText("0 added, 10 skipped")).toBeOnTheScreen();
});
