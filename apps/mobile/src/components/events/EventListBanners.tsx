import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { t } from "@candleday/i18n";

import { useAppContext } from "../../runtime/useAppContext";
import { Banner } from "../common/Banner";
import { ReminderBanner } from "../common/ReminderBanner";

export function EventListBanners(): ReactElement {
  const { noticeStore } = useAppContext();
  const { message, hasWarning } = useStore(noticeStore);
  const action = { label: t("dismiss"), onPress: () => noticeStore.setState({ message: null }) };
  // The empty view makes the gap precede the first banner, and take no space without one.
  return (
    <View className="gap-2">
      <View />
      {message !== null && (
        <Banner
          icon={hasWarning ? TriangleAlert : CircleCheck}
          tone={hasWarning ? "accent" : "success"}
          message={message}
          action={action}
        />
      )}
      <ReminderBanner />
    </View>
  );
}
