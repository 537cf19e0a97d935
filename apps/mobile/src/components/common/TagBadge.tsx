import { memo, type ReactElement } from "react";
import { View } from "react-native";

import type { Tag } from "@candleday/domain/tag/tag";

import type { ColorToken } from "../../theme/colors";
import { AppText } from "./AppText";
import { ColorDot } from "./ColorDot";

/** Keyed by the surface that the badge lies on. */
const STYLES = {
  card: { className: "bg-background px-2 py-0.5", color: "mutedForeground" },
  today: { className: "bg-todaySurface px-2 py-0.5", color: "onToday" },
  background: { className: "border border-outline bg-card px-3 py-1.5", color: "foreground" },
} satisfies Record<string, { className: string; color: ColorToken }>;

type TagBadgeProps = { tag: Tag; surface: keyof typeof STYLES };

export const TagBadge = memo(function TagBadge({ tag, surface }: TagBadgeProps): ReactElement {
  const { className, color } = STYLES[surface];
  return (
    <View className={`max-w-full flex-row items-center gap-1.5 rounded-card ${className}`}>
      <ColorDot color={tag.color} />
      <AppText
        variant={surface === "background" ? "label" : "tag"}
        color={color}
        className="shrink"
      >
        {tag.name}
      </AppText>
    </View>
  );
});
