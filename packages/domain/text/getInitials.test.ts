import { expect, test } from "vitest";

import { getInitials } from "./getInitials";

test.each([
  ["Anna K.", "AK"],
  ["Mum", "M"],
  ["Jo’el van der Lune", "JL"],
  ["иван (петров)", "ИП"],
  ["🎂 Best friend 🥳", "BF"],
  ["🎂", ""],
])("the initials of %j are %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
