import { expect, test } from "vitest";

import { personalizeWish } from "@candleday/domain/wish/personalizeWish";
import { wishTextSchema } from "@candleday/domain/wish/wish";

import wishes from "../../../assets/wishes.json";

test.each([
  ["birthday", 24],
  ["anniversary", 12],
  ["general", 12],
])("%s has at least %i wishes", (occasion, minCount) => {
  expect(wishes.filter((wish) => wish.occasion === occasion).length).toBeGreaterThanOrEqual(
    minCount,
  );
});

test("ids are unique", () => {
  expect(new Set(wishes.map(({ id }) => id)).size).toBe(wishes.length);
});

test("each wish is a valid wish text", () => {
  expect(wishes.filter(({ text }) => !wishTextSchema.safeParse(text).success)).toEqual([]);
});

test.each(["", "Anna K."])("no wish has stray punctuation with the name %j", (name) => {
  const texts = wishes.map(({ text }) => personalizeWish(text, name));
  expect(texts.filter((text) => /^[\s,a-z]| [,.!]|,[,.!]|\.\.| {2}/.test(text))).toEqual([]);
});
