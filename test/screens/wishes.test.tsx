import { fireEvent, screen } from "@testing-library/react-native";

import { answerDialog, openTab, pressControl, renderApp, typeText } from "../renderApp";

async function openWishes() {
  const app = await renderApp();
  await openTab("Wishes");
  return app;
}

async function addWish(text) {
  await pressControl("Add wish");
  await typeText("Wish", text);
  await pressControl("Save");
}

test("wishes are grouped by occasion", async () => {
  await openWishes();
  await pressControl("Anniversary", "radio");
  expect(screen.getByRole("button", { name: /^Use: I’d choose you/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Use: Happy birthday/ })).toBeNull();
});

test("the list shows a wish saved under another occasion", async () => {
  await openWishes();
  await pressControl("Add wish");
  await pressControl("General", "radio");
  await typeText("Wish", "Well done");
  await pressControl("Save");
  expect(screen.getByText("Well done")).toBeOnTheScreen();
});

test.each([
  [" ", "Write your wish first"],
  ["a".repeat(301), "Use 300 characters or fewer"],
])("an invalid text gets a message (%#)", async (text, expectedMessage) => {
  const app = await openWishes();
  await addWish(text);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(app.getData().wishes).toEqual([]);
});

test("Insert name puts the placeholder at the cursor", async () => {
  await openWishes();
  await pressControl("Add wish");
  await typeText("Wish", "Hello !");
  fireEvent(screen.getByLabelText("Wish"), "selectionChange", {
    nativeEvent: { selection: { start: 6, end: 6 } },
  });
  await pressControl("Insert name");
  expect(screen.getByLabelText("Wish")).toHaveDisplayValue("Hello {name}!");
});

test("Insert name adds a space after a word", async () => {
  await openWishes();
  await pressControl("Add wish");
  await typeText("Wish", "Hi");
  await pressControl("Insert name");
  expect(screen.getByLabelText("Wish")).toHaveDisplayValue("Hi {name}");
});

test("the user's wish can be edited", async () => {
  const app = await openWishes();
  await addWish("First");
  await pressControl("Edit: First");
  await typeText("Wish", "Second");
  await pressControl("Save");
  expect(app.getData().wishes).toMatchObject([{ text: "Second" }]);
});

test("the user's wish can be deleted", async () => {
  const app = await openWishes();
  await addWish("First");
  await pressControl("Edit: First");
  await pressControl("Delete wish");
  await answerDialog(app, "Delete");
  expect(app.getData().wishes).toEqual([]);
  expect(screen.queryByText("First")).toBeNull();
});

test("a built-in wish cannot be deleted", async () => {
  await openWishes();
  await pressControl(/^Copy and edit: Another year of you/);
  expect(screen.getByLabelText("Wish")).toBeOnTheScreen();
  expect(screen.queryByText("Delete wish")).toBeNull();
});

test("saving a built-in wish stores only a copy", async () => {
  const app = await openWishes();
  await pressControl(/^Copy and edit: Another year of you/);
  await pressControl("Save");
  expect(await app.database.query("SELECT text FROM wishes")).toEqual([
    { text: "Another year of you, {name}. Lucky us." },
  ]);
  expect(
    screen.getByRole("button", { name: /^Copy and edit: Another year of you/ }),
  ).toBeOnTheScreen();
});

test("Share opens the share sheet with the wish worded without a name", async () => {
  const app = await openWishes();
  await pressControl(/^Share: Another year of you/);
  expect(app.messenger.store.getState().messages).toEqual([
    { channel: "share", text: "Another year of you. Lucky us." },
  ]);
});
