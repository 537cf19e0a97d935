import type { ReactElement } from "react";

import type { BackupContents } from "@candleday/domain/backup/backupFile";
import { t } from "@candleday/i18n";

import { useAppContext } from "../../runtime/useAppContext";
import type { BackupSource } from "../../stores/restoreActions";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { ScrollScreen } from "../common/ScrollScreen";
import { Section } from "../common/Section";
import { StatCard } from "../common/StatCard";
import { DateRow } from "../transfer/DateSummary";
import { formatBackupTime } from "../transfer/formatBackupTime";
import { ImportAction } from "../transfer/ImportAction";
import { TransferHeading } from "../transfer/TransferHeading";
import { RestoreModePicker } from "./RestoreModePicker";
import { useRestore } from "./useRestore";

/** Enough for the user to recognize the backup. */
const LISTED_EVENT_COUNT = 5;
const RECORD_TYPES = ["events", "tags", "wishes"] as const;

type BackupPreviewProps = { backup: BackupContents; source: BackupSource; sourceName: string };

export function BackupPreview({ backup, source, sourceName }: BackupPreviewProps): ReactElement {
  const context = useAppContext();
  const restore = useRestore(backup, source);
  const { hasModeChoice, mode, progress } = restore;
  const unlistedCount = backup.events.length - LISTED_EVENT_COUNT;
  const stats = RECORD_TYPES.map((type) => {
    const count = backup[type].length;
    return { value: t("backup:count", { count }), caption: t(`backup:restore.${type}`, { count }) };
  });

  const footer = (
    <ImportAction progress={progress} resultingEventCount={restore.resultingEventCount}>
      <Button
        label={t(`backup:restore.${hasModeChoice ? mode : "restore"}`)}
        variant={hasModeChoice && mode === "replace" ? "danger" : "primary"}
        onPress={restore.startRestore}
      />
    </ImportAction>
  );

  return (
    <ScrollScreen footer={footer}>
      <TransferHeading
        title={t("backup:restore.title")}
        subtitle={`${sourceName}\n${formatBackupTime(context, backup.exportedAt)}`}
      />
      <StatCard stats={stats} />
      {hasModeChoice && (
        <RestoreModePicker
          value={mode}
          onChange={restore.setMode}
          counts={restore.counts}
          disabled={progress !== null}
        />
      )}
      {backup.events.length > 0 && (
        <Section
          title={t("backup:restore.contents")}
          footnote={unlistedCount > 0 ? t("backup:restore.more", { count: unlistedCount }) : null}
        >
          <Card>
            {backup.events.slice(0, LISTED_EVENT_COUNT).map((event) => (
              <DateRow key={event.id} event={event} />
            ))}
          </Card>
        </Section>
      )}
    </ScrollScreen>
  );
}
