import { useNavigation } from "@react-navigation/native";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import type { ReactElement } from "react";

import { t } from "@candleday/i18n";

import { useAppContext } from "../../runtime/useAppContext";
import { Card } from "../common/Card";
import { SourceRow } from "./SourceRow";

export function RestoreSourcesCard({ onPickFile }: { onPickFile: () => void }): ReactElement {
  const navigation = useNavigation();
  const { backup } = useAppContext().services;
  return (
    <Card>
      {backup && (
        <SourceRow
          icon={CloudDownload}
          label={t("backup:sources.cloud")}
          description={t("backup:sources.cloudDescription")}
          onPress={() => navigation.navigate("Restore")}
        />
      )}
      <SourceRow
        icon={ArchiveRestore}
        label={t("backup:sources.backupFile")}
        description={t("backup:sources.backupFileDescription")}
        onPress={onPickFile}
      />
    </Card>
  );
}
