import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { MAX_EVENT_COUNT } from "@candleday/domain/event/event";
import { t } from "@candleday/i18n";

import { AppText } from "../common/AppText";
import { Banner } from "../common/Banner";
import type { ImportProgress } from "./useImportRunner";

function ProgressBar({ insertedCount, totalCount }: ImportProgress): ReactElement {
  const label = t("backup:progress", { insertedCount, totalCount });
  const percentage = Math.round((100 * insertedCount) / Math.max(totalCount, 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="min-h-[50px] justify-center gap-2.5"
    >
      <AppText variant="labelStrong" className="text-center">
        {label}
      </AppText>
      <View className="h-2 overflow-hidden rounded-full bg-muted">
        <View className="h-2 rounded-full bg-accentFill" style={{ width: `${percentage}%` }} />
      </View>
    </View>
  );
}

type ImportActionProps = {
  progress: ImportProgress | null;
  /** The number of stored events that the import would result in. */
  resultingEventCount: number;
  /** The button that starts the import. */
  children: ReactNode;
};

/** Replaces the import button with the progress, or with the reason why it cannot start. */
export function ImportAction({
  progress,
  resultingEventCount,
  children,
}: ImportActionProps): ReactNode {
  if (progress) return <ProgressBar {...progress} />;
  if (resultingEventCount <= MAX_EVENT_COUNT) return children;
  return (
    <Banner
      icon={CircleAlert}
      tone="danger"
      message={t("backup:overLimit", { count: resultingEventCount })}
    />
  );
}
