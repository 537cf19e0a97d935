import { readFileSync } from "node:fs";

import { expect, test, vi } from "vitest";

import { createWidgetStorage } from "./createWidgetStorage.ios";

const calls = vi.hoisted(() => []);

vi.mock("@bacons/apple-targets", () => ({
  ExtensionStorage: class {
    static reloadWidget = () => calls.push(["reloadWidget"]);
    constructor(appGroup) {
      this.set = (key, value) => calls.push(["set", appGroup, key, value]);
    }
  },
}));

test("the payload is stored under the key that Swift reads, and then the widget reloads", () => {
  const swiftSource = readFileSync("apps/mobile/targets/widget/WidgetPayload.swift", "utf8");
  const [, storageKey] = /storageKey = "(\w+)"/.exec(swiftSource);
  createWidgetStorage("group.example").writePayload("{}");
  expect(calls).toEqual([["set", "group.example", storageKey, "{}"], ["reloadWidget"]]);
});
