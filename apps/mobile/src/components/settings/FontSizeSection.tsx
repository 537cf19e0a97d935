import type { ReactElement } from "react";
import { View } from "react-native";

import { FONT_SCALES } from "@candleday/domain/settings/settings";
import { t } from "@candleday/i18n";

import { AppText } from "../common/AppText";
import { Avatar } from "../common/Avatar";
import { Section } from "../common/Section";
import { SegmentedControl } from "../common/SegmentedControl";
import { useSettings } from "./useSettings";

export function FontSizeSection(): ReactElement {
  const { settings, changeSettings } = useSettings();
  const previewTitle = t("settings:fontSize.previewTitle");
  return (
    <Section title={t("settings:fontSize.title")}>
      <View className="gap-3 rounded-card bg-card p-3">
        <SegmentedControl
          label={t("settings:fontSize.title")}
          options={FONT_SCALES.map((value) => ({
            value,
            label: t(`settings:fontSize.short.${value}`),
            accessibilityLabel: t(`settings:fontSize.long.${value}`),
          }))}
          value={settings.fontScale}
          onChange={(fontScale) => changeSettings({ fontScale })}
        />
        <View accessible className="flex-row items-center gap-3">
          <Avatar event={{ id: previewTitle, title: previewTitle, kind: "birthday" }} />
          <View className="flex-1">
            <AppText variant="bodyStrong">{previewTitle}</AppText>
            <AppText variant="secondary" color="mutedForeground">
              {t("settings:fontSize.previewDetails")}
            </AppText>
          </View>
        </View>
      </View>
    </Section>
  );
}
