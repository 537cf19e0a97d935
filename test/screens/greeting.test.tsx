import { screen } from "@testing-library/react-native";

import {
  answerDialog,
  getOpenDialog,
  openTab,
  pressControl,
  renderApp,
  typeText,
} from "../renderApp";

const PHONE = "+447400123456";
const OTHER_WISH = "Another year of you, Mira Vale. Lucky us.";

async function openComposer(event = {}) {
  const app = await renderApp({ events: [{ day: 14, month: 3, phone: PHONE, ...event }] });
  await pressControl(/^Send greeting/);
  return { ...app, listMessages: () => app.messenger.store.getState().messages };
}

function getMessageInput() {
  return screen.getByLabelText("Message");
}

test.each([
  ["birthday", "Mira Vale", /^Happy birthday, Mira Vale!/],
  ["anniversary", "", /^Happy anniversary! /],
  ["other", "", /^Thinking of you today\. /],
])("for a %s, the name is %j and the wish matches", async (kind, expectedName, expectedText) => {
  await openComposer({ kind });
  expect(screen.getByLabelText("Name in greeting")).toHaveDisplayValue(expectedName);
  expect(getMessageInput()).toHaveDisplayValue(expectedText);
});

test("the composer opens from Event details", async () => {
  await renderApp({ events: [{}] });
  await pressControl(/^Mira Vale/);
  await pressControl("Send greeting");
  expect(getMessageInput()).toHaveDisplayValue(/Mira Vale/);
});

test("the composer opens from a wish, and a typed name fills it in", async () => {
  await renderApp();
  await openTab("Wishes");
  await pressControl(/^Use: Another year of you/);
  await typeText("Name in greeting", "Bo");
  expect(getMessageInput()).toHaveDisplayValue("Another year of you, Bo. Lucky us.");
});

test("special characters reach the SMS app intact, and a placeholder does not", async () => {
  const app = await openComposer();
  await typeText("Message", "You & me #1 100% 🎂\n{name}");
  await pressControl("Send as SMS");
  expect(app.listMessages()).toEqual([
    { channel: "sms", recipient: PHONE, text: "You & me #1 100% 🎂\nMira Vale" },
  ]);
});

test("without a phone number, Send opens the share sheet", async () => {
  const app = await openComposer({ phone: null });
  await pressControl("Send");
  expect(app.listMessages()).toMatchObject([{ channel: "share" }]);
});

test("the share sheet is on offer beside SMS", async () => {
  const app = await openComposer();
  await pressControl("Share another way");
  expect(app.listMessages()).toMatchObject([{ channel: "share" }]);
});

test("when SMS cannot open, the share sheet does", async () => {
  const app = await openComposer();
  app.messenger.store.setState({ hasSmsApp: false });
  await pressControl("Send as SMS");
  expect(app.listMessages()).toMatchObject([{ channel: "share" }]);
});

test("a share sheet that fails to open gets a message", async () => {
  const app = await openComposer({ phone: null });
  jest.spyOn(app.messenger, "shareText").mockRejectedValue(new Error("Injected failure"));
  await pressControl("Send");
  expect(getOpenDialog(app).title).toMatch(/^Sharing didn’t open/);
});

test("an empty message cannot be sent", async () => {
  await openComposer();
  await typeText("Message", " ");
  expect(screen.getByRole("button", { name: "Send as SMS" })).toBeDisabled();
});

test("one tap shortens the name to its first word", async () => {
  await openComposer();
  await pressControl("Use just “Mira”");
  expect(getMessageInput()).toHaveDisplayValue(/^Happy birthday, Mira! /);
});

test("another wish is one tap away", async () => {
  await openComposer();
  await pressControl(OTHER_WISH);
  expect(getMessageInput()).toHaveDisplayValue(OTHER_WISH);
});

test.each([
  ["Keep my text", "My own words"],
  ["Replace", OTHER_WISH],
])("choosing a wish over typed text asks first: %s", async (actionLabel, expectedText) => {
  const app = await openComposer();
  await typeText("Message", "My own words");
  await pressControl(OTHER_WISH);
  await answerDialog(app, actionLabel);
  expect(getMessageInput()).toHaveDisplayValue(expectedText);
});

test("after sending, Done closes the composer without asking", async () => {
  await openComposer();
  await typeText("Message", "My own words");
  await pressControl("Send as SMS");
  await pressControl("Done");
  expect(screen.queryByLabelText("Message")).toBeNull();
});
