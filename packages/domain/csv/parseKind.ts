import { EVENT_KINDS, type EventKind } from "../event/event";
import { getHeaderKey } from "./headerNames";

const KIND_PATTERNS: [EventKind, RegExp][] = [
  ["birthday", /^(BIRTHDAYS?|BDAY|BIRTH|BORN|GEBURTSTAG)$/],
  [
    "anniversary",
    /^(WEDDING|WEDDINGDAY|(WEDDING|WORK)?ANNIVERSARY|ANNIVERSARIES|ANNIV|JAHRESTAG)$/,
  ],
  ["other", /^(OTHER|CUSTOM)$/],
];

/** Returns null when `text` names none of the app's kinds. */
export function parseKind(text: string): EventKind | null {
  const exactKind = EVENT_KINDS.find((kind) => kind === text);
  if (exactKind) return exactKind;
  const key = getHeaderKey(text);
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0] ?? null;
}
