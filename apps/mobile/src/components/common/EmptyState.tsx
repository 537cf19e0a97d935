import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useTheme } from "../../theme/ThemeProvider";
import { AppText } from "./AppText";
import { CandleMark } from "./CandleMark";
import { IconTile } from "./IconTile";
import type { Tone } from "./tone";

type EmptyStateProps = {
  /** Without an icon, the picture is the candle. */
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that lead on from this state. */
  children: ReactNode;
};

/** Fills its parent with a picture, a sentence and buttons; used for empty and error states. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { isStacked } = useTheme();
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName={`grow items-center justify-center ${isStacked ? "gap-3 p-4" : "gap-5 px-8 py-6"}`}
      keyboardShouldPersistTaps="handled"
    >
      {icon ? (
        <IconTile icon={icon} tone={tone} size="large" />
      ) : (
        <CandleMark size={isStacked ? 96 : 132} />
      )}
      <View className="w-full max-w-80 gap-2">
        <AppText role="heading" variant="cardTitle" className="text-center">
          {title}
        </AppText>
        <AppText color="mutedForeground" className="text-center">
          {message}
        </AppText>
      </View>
      <View className="w-full max-w-72 gap-2.5">{children}</View>
    </ScrollView>
  );
}
