import CircleAlert from "lucide-react-native/icons/circle-alert";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import { t } from "@candleday/i18n";

import { AppText } from "../common/AppText";
import { CardSlice } from "../common/Card";
import { IconTile } from "../common/IconTile";
import { SectionTitle } from "../common/Section";
import { DATE_ROW_CLASS_NAME, DateRow } from "../transfer/DateSummary";
import type { PreviewItem } from "./useCsvPreview";

function IssueRow({ type, issue }: Extract<PreviewItem, { issue: unknown }>): ReactElement {
  const reason = t(`csv:issues.${issue.code}`, { value: issue.value });
  return (
    <View accessible className={DATE_ROW_CLASS_NAME}>
      {type === "error" ? (
        <IconTile icon={CircleAlert} tone="danger" />
      ) : (
        <IconTile icon={TriangleAlert} />
      )}
      <View className="flex-1">
        <AppText variant="label">{t("csv:issue", { rowNumber: issue.rowNumber, reason })}</AppText>
        <AppText variant="secondary" color="mutedForeground">
          {issue.rowLabel}
        </AppText>
      </View>
    </View>
  );
}

export function PreviewListItem({ item }: { item: PreviewItem }): ReactElement {
  if (item.type === "header") {
    return (
      <View className="pb-2 pt-5">
        <SectionTitle title={item.title} />
      </View>
    );
  }
  return (
    <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
      {item.type === "draft" ? <DateRow event={item.draft} /> : <IssueRow {...item} />}
    </CardSlice>
  );
}
