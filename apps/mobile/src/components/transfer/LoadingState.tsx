import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { t } from "@candleday/i18n";

import { useTheme } from "../../theme/ThemeProvider";
import { EmptyState } from "../common/EmptyState";
import { useAnnouncement } from "../common/useAnnouncement";

/** The indicator is native, so it keeps animating while parsing blocks the JavaScript thread. */
export function LoadingState({ title, message }: { title: string; message: string }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <EmptyState title={title} message={message}>
      <ActivityIndicator accessibilityLabel={t("loading")} color={colors.accentFill} size="large" />
    </EmptyState>
  );
}
