import fc from "fast-check";
import { expect, test } from "vitest";

import { personalizeWish } from "./personalizeWish";

test.each([
  ["Happy birthday, {name}!", "Anna", "Happy birthday, Anna!"],
  ["Another year of you, {name}. Lucky us.", "Anna K.", "Another year of you, Anna K. Lucky us."],
  ["{Name}, hello {name}", "$& $1", "$& $1, hello $& $1"],
  ["Happy birthday, {name}!", "", "Happy birthday!"],
  ["Happy birthday {name}!", " ", "Happy birthday!"],
  ["{name}, you are great.", "", "You are great."],
  ["Hooray! {name}, well done.", "", "Hooray! Well done."],
  ["Dear {name}, well done.", "", "Dear, well done."],
  ["Thinking of you, {name}, and smiling.", "", "Thinking of you, and smiling."],
])("%j with name %j reads %j", (template, name, expected) => {
  expect(personalizeWish(template, name)).toBe(expected);
});

test("no template or name leaves a placeholder", () => {
  const textArbitrary = fc
    .array(fc.constantFrom("{name}", "{NAME}", "{", "}", "na", "me", "name", ", ", ". ", "\n"))
    .map((parts) => parts.join(""));
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (template, name) => {
      expect(personalizeWish(template, name)).not.toMatch(/\{name\}/i);
    }),
    { numRuns: 1000 },
  );
});
