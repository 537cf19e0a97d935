import { createTextSchema } from "../text/createTextSchema";
import { foldCase } from "../text/text";

export type Tag = {
  id: string;
  name: string;
  /** "#rrggbb". */
  color: string;
};

export const MAX_TAG_NAME_LENGTH = 30;

/** Joins tag names in a CSV cell, so a name cannot contain it. */
export const TAG_SEPARATOR = "|";

export const TAG_COLORS = {
  rose: "#e11d48",
  blue: "#0284c7",
  green: "#16a34a",
  violet: "#7c3aed",
  orange: "#ea580c",
  teal: "#0d9488",
  pink: "#db2777",
  stone: "#78716c",
} as const;

export type TagNameErrorCode =
  "tagNameMissing" | "tagNameTooLong" | "tagNameHasSeparator" | "tagNameNotUnique";

export const tagNameSchema = createTextSchema(MAX_TAG_NAME_LENGTH, "tagNameTooLong")
  .min(1, "tagNameMissing")
  .refine((name) => !name.includes(TAG_SEPARATOR), "tagNameHasSeparator");

type TagNameResult =
  { status: "valid"; name: string } | { status: "invalid"; errorCode: TagNameErrorCode };

/** Validates `text` as a tag name that differs, ignoring case, from each of `otherNames`. */
export function validateTagName(text: string, otherNames: readonly string[]): TagNameResult {
  const result = tagNameSchema.safeParse(text);
  if (!result.success) {
    return { status: "invalid", errorCode: result.error.issues[0]?.message as TagNameErrorCode };
  }
  const key = foldCase(result.data);
  return otherNames.some((name) => foldCase(name) === key)
    ? { status: "invalid", errorCode: "tagNameNotUnique" }
    : { status: "valid", name: result.data };
}

/** Cycles through the palette, so consecutive tags differ in colour. */
export function getDefaultTagColor(tagCount: number): string {
  const colors = Object.values(TAG_COLORS);
  return colors[tagCount % colors.length] ?? TAG_COLORS.rose;
}

/** Returns the tags with the given ids, in the order of `tagIds`. */
export function getTagsByIds(tagIds: readonly string[], tagsById: ReadonlyMap<string, Tag>): Tag[] {
  return tagIds.flatMap((tagId) => tagsById.get(tagId) ?? []);
}

export function indexTagsById(tags: readonly Tag[]): Map<string, Tag> {
  return new Map(tags.map((tag) => [tag.id, tag]));
}
