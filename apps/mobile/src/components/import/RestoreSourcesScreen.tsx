import type { ReactElement } from "react";

import { t } from "@candleday/i18n";

import { ScrollScreen } from "../common/ScrollScreen";
import { TransferHeading } from "../transfer/TransferHeading";
import { useFilePicker } from "../transfer/useFilePicker";
import { RestoreSourcesCard } from "./RestoreSourcesCard";

export function RestoreSourcesScreen(): ReactElement {
  const pickFile = useFilePicker();
  return (
    <ScrollScreen>
      <TransferHeading
        title={t("backup:sources.restoreSection")}
        subtitle={t("backup:sources.restoreSubtitle")}
      />
      <RestoreSourcesCard onPickFile={pickFile} />
    </ScrollScreen>
  );
}
