import { expect, test } from "vitest";

import {
  changeGreetingName,
  changeGreetingText,
  createGreetingDraft,
  getGreetingMessage,
} from "./greetingDraft";

const DRAFT = createGreetingDraft("Happy birthday, {name}!", "Al");

test("a new name replaces the old one in text that the user edited", () => {
  const editedDraft = changeGreetingText(DRAFT, "Always yours, Al!");
  expect(changeGreetingName(editedDraft, "Bo").text).toBe("Always yours, Bo!");
});

test("the name returns to its position after being cleared", () => {
  expect(changeGreetingName(changeGreetingName(DRAFT, ""), "Bo").text).toBe("Happy birthday, Bo!");
});

test("a name with regular expression characters is matched literally", () => {
  const editedDraft = changeGreetingText(changeGreetingName(DRAFT, "(A.)"), "Hi (A.) and (Ab)");
  expect(changeGreetingName(editedDraft, "Bo").text).toBe("Hi Bo and (Ab)");
});

test("a typed placeholder is resolved in the message", () => {
  expect(getGreetingMessage(changeGreetingText(DRAFT, "Hi {name}"))).toBe("Hi Al");
});
