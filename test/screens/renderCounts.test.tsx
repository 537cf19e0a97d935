import { fireEvent, screen } from "@testing-library/react-native";

import * as eventRowModule from "../../apps/mobile/src/components/common/EventRow";
import * as filterBarModule from "../../apps/mobile/src/components/events/EventFilterBar";
import { generateDrafts } from "../../dev/sampleData/generateDrafts";
import { createTestContext } from "../createTestServices";
import { enterForeground, launchApp, pressControl, renderApp, typeText } from "../renderApp";

// With no event today, the list is made of rows rather than cards.
function generateEvents(count) {
  return generateDrafts(count, { year: 2027, month: 3, day: 14 }).map((draft) => ({
    ...draft,
    month: 5,
  }));
}

async function countStartupStatements(eventCount) {
  const { services } = await createTestContext({ events: generateEvents(eventCount) });
  services.database.statements.length = 0;
  await launchApp(services);
  return services.database.statements.length;
}

test("start-up runs as many statements for 5,000 events as for 5", async () => {
  expect(await countStartupStatements(5000)).toBe(await countStartupStatements(5));
});

test("fewer than 40 of 5,000 rows are mounted", async () => {
  await renderApp({ events: generateEvents(5000) });
  expect(screen.getAllByLabelText(/, in \d+ days/).length).toBeLessThan(40);
});

test("the keystroke that clears a search renders no row", async () => {
  const rowSpy = jest.spyOn(eventRowModule, "EventRow");
  await renderApp({ events: generateEvents(100) });
  fireEvent(screen.getByRole("searchbox"), "focus");
  await typeText("Search names, notes and tags", "zoe");
  rowSpy.mockClear();
  await typeText("Search names, notes and tags", "");
  expect(rowSpy).not.toHaveBeenCalled();
});

test("a narrower query does not re-render the rows that stay", async () => {
  const rowSpy = jest.spyOn(eventRowModule, "EventRow");
  const titles = ["Mabel", "Maja", "Mara", "Marek", "Maria", "Marta", "Max"];
  await renderApp({ events: titles.map((title, index) => ({ title, day: index + 1, month: 5 })) });
  await typeText("Search names, notes and tags", "ma");
  rowSpy.mockClear();
  await typeText("Search names, notes and tags", "mar");
  const renderedTitles = rowSpy.mock.calls.map(([props]) => props.occurrence.event.title);
  expect(renderedTitles).not.toContain("Maria");
});

test("a keystroke does not re-render the screen", async () => {
  const filterBarSpy = jest.spyOn(filterBarModule, "EventFilterBar");
  await renderApp({ events: generateEvents(100) });
  fireEvent(screen.getByRole("searchbox"), "focus");
  filterBarSpy.mockClear();
  await typeText("Search names, notes and tags", "zoe");
  expect(filterBarSpy).not.toHaveBeenCalled();
});

test("ticking a row re-renders that row, and not the other rows or the screen", async () => {
  const rowSpy = jest.spyOn(eventRowModule, "EventRow");
  const filterBarSpy = jest.spyOn(filterBarModule, "EventFilterBar");
  await renderApp({
    events: [{ title: "Card", month: 4 }, { title: "First" }, { title: "Second" }],
  });
  await pressControl("Select events");
  rowSpy.mockClear();
  filterBarSpy.mockClear();
  await pressControl(/^Second/, "checkbox");
  expect(rowSpy.mock.calls.map(([props]) => props.occurrence.event.title)).toEqual(["Second"]);
  expect(filterBarSpy).not.toHaveBeenCalled();
});

test("a foreground with nothing changed schedules nothing", async () => {
  const app = await renderApp({ events: generateEvents(100) });
  const scheduleSpy = jest.spyOn(app.notifier, "schedule");
  await enterForeground(app);
  expect(scheduleSpy).not.toHaveBeenCalled();
});
