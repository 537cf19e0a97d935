import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useTheme } from "../../theme/ThemeProvider";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { TONE_BACKGROUNDS, type Tone } from "./tone";
import { useAnnouncement } from "./useAnnouncement";

type BannerProps = {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

export function Banner({ icon, message, tone = "accent", action }: BannerProps): ReactElement {
  const { isStacked } = useTheme();
  useAnnouncement(message);
  const layoutClassName = isStacked ? "" : "flex-row items-center gap-3";
  return (
    <View className={`rounded-button px-3.5 ${layoutClassName} ${TONE_BACKGROUNDS[tone]}`}>
      <View className="shrink grow flex-row items-center gap-3 py-3">
        <Icon icon={icon} color={tone} />
        <AppText variant="label" className="flex-1">
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => action.onPress()}
          className={`min-h-11 min-w-11 justify-center ${isStacked ? "-mt-3 ml-8" : ""}`}
        >
          <AppText variant="labelStrong" color={tone}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
