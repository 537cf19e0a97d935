import { useNavigation } from "@react-navigation/native";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import type { ReactElement } from "react";

import { t } from "@candleday/i18n";

import { useAppContext } from "../../runtime/useAppContext";
import { useTheme } from "../../theme/ThemeProvider";
import { Card } from "../common/Card";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";

export function RestoreSourcesCard({ onPickFile }: { onPickFile: () => void }): ReactElement {
  const navigation = useNavigation();
  const { backup } = useAppContext().services;

  const iconSize = useTheme().isStacked ? "small" : "medium";
  return (
    <Card>
      {backup && (
        <ListRow
          leading={<IconTile icon={CloudDownload} size={iconSize} />}
          label={t("backup:sources.cloud")}
          description={t("backup:sources.cloudDescription")}
          onPress={() => navigation.navigate("Restore")}
        />
      )}
      <ListRow
        leading={<IconTile icon={ArchiveRestore} size={iconSize} />}
        label={t("backup:sources.backupFile")}
        description={t("backup:sources.backupFileDescription")}
        onPress={onPickFile}
      />
    </Card>
  );
}
