import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { EVENT_KINDS } from "@candleday/domain/event/event";
import { WIDGET_ROW_COUNT } from "@candleday/domain/widget/buildWidgetPayload";

import { createWidgetPayload } from "../../apps/mobile/src/sync/createWidgetPayload";
import { DARK_COLORS, LIGHT_COLORS } from "../../apps/mobile/src/theme/colors";
import { buildEvent } from "../buildEvent";
import { parseSwift } from "./parseSwift";

const JSON_TYPE_BY_SWIFT_TYPE = {
  Int: "number",
  String: "string",
  URL: "string",
  EventKind: "string",
};

const widgetSource = parseSwift(
  ["CalendarDate", "WidgetPayload", "UpcomingEntry", "Palette"]
    .map((name) => readFileSync(`apps/mobile/targets/widget/${name}.swift`, "utf8"))
    .join("\n"),
);

function findDeclaration(kind, pattern) {
  return widgetSource.find({ rule: { kind, regex: pattern } }).text();
}

/** Returns the JSON shape that Swift decodes for `swiftType`. */
function getSwiftShape(swiftType) {
  if (swiftType in JSON_TYPE_BY_SWIFT_TYPE) return JSON_TYPE_BY_SWIFT_TYPE[swiftType];
  if (swiftType.startsWith("[")) return [getSwiftShape(swiftType.slice(1, -1))];
  const declaration = findDeclaration("class_declaration", `^struct ${swiftType}: Decodable`);
  const properties = [...declaration.matchAll(/(?:let|var) (\w+): (\S+)/g)];
  return Object.fromEntries(properties.map(([, name, type]) => [name, getSwiftShape(type)]));
}

function getJsonShape(value) {
  if (Array.isArray(value)) return [getJsonShape(value[0])];
  if (typeof value !== "object") return typeof value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, getJsonShape(item)]));
}

test("Swift decodes exactly the fields and types that the app writes", () => {
  const payload = createWidgetPayload([buildEvent()], { year: 2027, month: 3, day: 14 });
  expect(getSwiftShape("WidgetPayload")).toEqual(getJsonShape(payload));
});

test("Swift knows every event kind", () => {
  const declaration = findDeclaration("class_declaration", "^enum EventKind");
  expect(declaration.match(/(?<=case )\w+/g)).toEqual(EVENT_KINDS);
});

test("Swift shows as many rows as the payload keeps for a day", () => {
  expect(findDeclaration("property_declaration", "^static let maxCount")).toBe(
    `static let maxCount = ${WIDGET_ROW_COUNT}`,
  );
});

const CARD_TOKENS = ["card", "card", "foreground", "mutedForeground", "accent"];
const TODAY_TOKENS = ["todayStart", "todayMiddle", "todayEnd", "onToday", "onToday", "onToday"];

test.each([
  ["light", CARD_TOKENS.map((token) => LIGHT_COLORS[token])],
  ["dark", CARD_TOKENS.map((token) => DARK_COLORS[token])],
  ["today", TODAY_TOKENS.map((token) => LIGHT_COLORS[token])],
])("the widget's %s palette equals the app's tokens", (name, expected) => {
  const declaration = findDeclaration("property_declaration", `^static let ${name} = Palette`);
  expect(declaration.match(/0x\w{6}/g).map((hex) => hex.replace("0x", "#"))).toEqual(expected);
});
