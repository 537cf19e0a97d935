import Heart from "lucide-react-native/icons/heart";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { Text, View } from "react-native";

import type { EventKind } from "@candleday/domain/event/event";
import { getInitials } from "@candleday/domain/text/getInitials";
import { hashText } from "@candleday/domain/text/hashText";

import { useTheme } from "../../theme/ThemeProvider";

type AvatarProps = {
  /** `id` selects the tint, so an event keeps its tint when it is renamed. */
  event: { id: string; title: string; kind: EventKind };
  size?: number;
  isOnTodayCard?: boolean;
};

export function Avatar({ event, size = 44, isOnTodayCard = false }: AvatarProps): ReactElement {
  const { avatarTints, colors } = useTheme();
  const tint = isOnTodayCard
    ? { background: colors.todaySurface, foreground: colors.onToday }
    : avatarTints[hashText(event.id) % avatarTints.length];
  const initials = event.kind === "birthday" ? getInitials(event.title) : "";
  const Glyph = event.kind === "anniversary" ? Heart : Star;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: tint?.background }}
    >
      {initials === "" ? (
        <Glyph color={tint?.foreground} size={size * 0.44} />
      ) : (
        // The initials are part of the picture, so they scale with the circle and not the text.
        <Text
          allowFontScaling={false}
          className="font-semibold"
          style={{ color: tint?.foreground, fontSize: size * 0.36 }}
        >
          {initials}
        </Text>
      )}
    </View>
  );
}
