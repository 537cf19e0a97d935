import { foldCase } from "../text/text";
import { getDefaultTagColor, type Tag } from "./tag";

type TagResolver = {
  /** Returns unique tag ids for `names`, and appends a tag to `createdTags` per unknown name. */
  resolveTagIds: (names: readonly string[]) => string[];
  createdTags: Tag[];
};

export function createTagResolver(tags: readonly Tag[], createId: () => string): TagResolver {
  const tagIdsByKey = new Map(tags.map((tag) => [foldCase(tag.name), tag.id]));
  const createdTags: Tag[] = [];

  function resolveTagId(name: string): string {
    const key = foldCase(name);
    const existingId = tagIdsByKey.get(key);
    if (existingId !== undefined) return existingId;
    const tag = { id: createId(), name, color: getDefaultTagColor(tagIdsByKey.size) };
    tagIdsByKey.set(key, tag.id);
    createdTags.push(tag);
    return tag.id;
  }

  return { resolveTagIds: (names) => [...new Set(names.map(resolveTagId))], createdTags };
}
