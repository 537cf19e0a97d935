import { screen } from "@testing-library/react-native";

import { TAG_COLORS } from "@candleday/domain/tag/tag";

import { answerDialog, openTab, pressControl, renderApp, typeText } from "../renderApp";

const EVENTS = [{ tagNames: ["Family", "Work"] }, { title: "Mum", tagNames: ["Family"] }];

async function openTags(events = EVENTS) {
  const app = await renderApp({ events });
  await openTab("Settings");
  await pressControl(/^Tags/);
  return app;
}

test("each tag shows its event count", async () => {
  await openTags();
  expect(screen.getByRole("button", { name: "Family, 2 events" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Work, 1 event" })).toBeOnTheScreen();
});

test("a tag can be added from the empty state", async () => {
  await openTags([]);
  await pressControl("New tag");
  await typeText("Name", "Choir");
  await pressControl("Save");
  expect(screen.getByRole("button", { name: "Choir, No events" })).toBeOnTheScreen();
});

test("a tag can be renamed in case only", async () => {
  const app = await openTags();
  await pressControl(/^Work/);
  await typeText("Name", "WORK");
  await pressControl("Save");
  expect(app.getData().tags[1].name).toBe("WORK");
});

test("a tag can be recoloured", async () => {
  const app = await openTags();
  await pressControl(/^Work/);
  await pressControl("Teal", "radio");
  await pressControl("Save");
  expect(app.getData().tags[1].color).toBe(TAG_COLORS.teal);
});

test("a name in use is rejected at its field", async () => {
  await openTags();
  await pressControl(/^Work/);
  await typeText("Name", "family");
  await pressControl("Save");
  expect(screen.getByText("You already have a tag with this name")).toBeOnTheScreen();
});

test("deleting a tag keeps its events", async () => {
  const app = await openTags();
  await pressControl(/^Family/);
  await pressControl("Delete tag");
  await answerDialog(app, "Delete");
  const { events, tags } = app.getData();
  expect(events.map(({ tagIds }) => tagIds)).toEqual([[tags[0].id], []]);
});
