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
  const { notice } = useStore(noticeStore);
  const action = { label: t("dismiss"), onPress: () => noticeStore.setState({ notice: null }) };
  // The empty view makes the gap precede the first banner, and take no space without one.
  return (
    <View className="gap-2">
      <View />
      {notice !== null && (
        <Banner
          icon={notice.hasWarning ? TriangleAlert : CircleCheck}
          tone={notice.hasWarning ? "accent" : "success"}
          message={notice.message}
          action={action}
        />
      )}
      <ReminderBanner />
    </View>
  );
}
