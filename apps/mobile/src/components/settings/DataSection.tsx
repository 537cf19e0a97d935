import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import BookUser from "lucide-react-native/icons/book-user";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import FileDown from "lucide-react-native/icons/file-down";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { t } from "@candleday/i18n";

import { useAppContext } from "../../runtime/useAppContext";
import { useTheme } from "../../theme/ThemeProvider";
import { Card } from "../common/Card";
import { ListRow } from "../common/ListRow";
import { Section } from "../common/Section";
import { useFilePicker } from "../transfer/useFilePicker";
import { useBackupStatus } from "./useBackupStatus";
import { type ExportTarget, useExport } from "./useExport";

export function DataSection(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const hasCloud = useAppContext().services.backup !== null;
  const backupStatus = useBackupStatus();
  const { runningTarget, exportData } = useExport();
  const pickFile = useFilePicker();

  const getExportProps = (
    target: ExportTarget,
  ): { onPress: () => void; trailing?: ReactElement } => ({
    onPress: () => exportData(target),
    trailing:
      runningTarget === target ? (
        <ActivityIndicator accessibilityLabel={t("loading")} color={colors.accentFill} />
      ) : undefined,
  });

  return (
    <Section
      title={t("backup:data.title")}
      footnote={hasCloud ? backupStatus.note : t("backup:data.fileBackupNote")}
    >
      <Card>
        {hasCloud && (
          <ListRow
            icon={CloudUpload}
            label={t("backup:data.exportToCloud")}
            value={backupStatus.age}
            {...getExportProps("iCloud")}
          />
        )}
        {hasCloud && (
          <ListRow
            icon={CloudDownload}
            label={t("backup:data.importFromCloud")}
            onPress={() => navigation.navigate("Restore")}
          />
        )}
        <ListRow icon={FileUp} label={t("backup:data.exportCsv")} {...getExportProps("csv")} />
        <ListRow
          icon={Archive}
          label={t("backup:data.shareBackup")}
          {...getExportProps("backup")}
        />
        <ListRow icon={FileDown} label={t("backup:data.importFile")} onPress={pickFile} />
        <ListRow
          icon={BookUser}
          label={t("backup:data.importContacts")}
          onPress={() => navigation.navigate("ContactsImport")}
        />
      </Card>
    </Section>
  );
}
