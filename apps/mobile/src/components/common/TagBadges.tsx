import { useMappingHelper } from "@shopify/flash-list";
import type { ComponentProps, ReactNode } from "react";

import type { Tag } from "@candleday/domain/tag/tag";

import { TagBadge } from "./TagBadge";

type TagBadgesProps = { tags: Tag[]; surface: ComponentProps<typeof TagBadge>["surface"] };

/** Keys the badges so that a recycled row updates them rather than mounting new ones. */
export function TagBadges({ tags, surface }: TagBadgesProps): ReactNode {
  const { getMappingKey } = useMappingHelper();
  return tags.map((tag, index) => (
    <TagBadge key={getMappingKey(tag.id, index)} tag={tag} surface={surface} />
  ));
}
