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
const KIND_QUALIFIER = /^(.{1,80}(['’]s|s['’]) |my |our )?(\d+(st|nd|rd|th) )?/i;

/** Returns null when `text` names none of the app's kinds. */
export function parseKind(text: string): EventKind | null {
  const exactKind = EVENT_KINDS.find((kind) => kind === text);
  if (exactKind) return exactKind;
  const key = getHeaderKey(text);
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0] ?? null;
}

/** Also accepts an owner or an ordinal before the kind: "Mum's birthday", "25th anniversary". */
export function parseQualifiedKind(text: string): EventKind | null {
  return parseKind(text) ?? parseKind(text.replace(KIND_QUALIFIER, ""));
}
