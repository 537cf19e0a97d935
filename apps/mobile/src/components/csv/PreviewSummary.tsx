import CalendarSearch from "lucide-react-native/icons/calendar-search";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { DateOrder, ParsedCsv } from "@candleday/domain/csv/csvImport";
import { t } from "@candleday/i18n";

import type { ColorToken } from "../../theme/colors";
import { Banner } from "../common/Banner";
import { type Stat, StatCard } from "../common/StatCard";
import { TransferHeading } from "../transfer/TransferHeading";
import type { PreviewCounts } from "./useCsvPreview";

export type PreviewSource = {
  fileName: string;
  csv: ParsedCsv;
  /** The user's answer, when the file left the order open. */
  dateOrder?: DateOrder;
  onChangeDateOrder: () => void;
};

type PreviewSummaryProps = PreviewSource & { counts: PreviewCounts; isImporting: boolean };

function createStat(count: number, caption: string, color: ColorToken): Stat {
  return {
    value: t("backup:count", { count }),
    caption,
    color: count > 0 ? color : "mutedForeground",
  };
}

export function PreviewSummary({
  fileName,
  csv,
  dateOrder,
  onChangeDateOrder,
  counts,
  isImporting,
}: PreviewSummaryProps): ReactElement {
  const { undatedContactCount, ignoredColumnNames } = csv;
  const changeAction = { label: t("csv:dateOrder.change"), onPress: onChangeDateOrder };
  return (
    <View className="gap-2.5 pt-2">
      <View className="pb-1.5">
        <TransferHeading title={t("csv:title")} subtitle={fileName} />
      </View>
      <StatCard
        stats={[
          createStat(counts.newCount, t("csv:stats.toAdd"), "success"),
          createStat(counts.duplicateCount, t("csv:stats.duplicates"), "mutedForeground"),
          createStat(counts.errorRowCount, t("csv:stats.problems"), "danger"),
        ]}
      />
      {dateOrder && (
        <Banner
          icon={CalendarSearch}
          message={t(`csv:dateOrder.${dateOrder}Note`)}
          action={isImporting ? undefined : changeAction}
        />
      )}
      {undatedContactCount > 0 && (
        <Banner icon={Info} message={t("csv:undatedContacts", { count: undatedContactCount })} />
      )}
      {ignoredColumnNames.length > 0 && (
        <Banner
          icon={Info}
          message={t("csv:ignoredColumns", {
            count: ignoredColumnNames.length,
            names: ignoredColumnNames.join(", "),
          })}
        />
      )}
    </View>
  );
}
