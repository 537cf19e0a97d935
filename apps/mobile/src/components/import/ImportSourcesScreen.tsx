import { useNavigation } from "@react-navigation/native";
import BookUser from "lucide-react-native/icons/book-user";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactElement } from "react";

import { t } from "@candleday/i18n";

import { Card } from "../common/Card";
import { ScrollScreen } from "../common/ScrollScreen";
import { Section } from "../common/Section";
import { TransferHeading } from "../transfer/TransferHeading";
import { useFilePicker } from "../transfer/useFilePicker";
import { RestoreSourcesCard } from "./RestoreSourcesCard";
import { SourceRow } from "./SourceRow";

export function ImportSourcesScreen(): ReactElement {
  const navigation = useNavigation();
  const pickFile = useFilePicker();
  return (
    <ScrollScreen>
      <TransferHeading title={t("backup:sources.title")} subtitle={t("backup:sources.subtitle")} />
      <Section title={t("backup:sources.addSection")}>
        <Card>
          <SourceRow
            icon={BookUser}
            label={t("backup:sources.contacts")}
            description={t("backup:sources.contactsDescription")}
            onPress={() => navigation.navigate("ContactsImport")}
          />
          <SourceRow
            icon={FileSpreadsheet}
            label={t("backup:sources.csv")}
            description={t("backup:sources.csvDescription")}
            onPress={pickFile}
          />
        </Card>
      </Section>
      <Section title={t("backup:sources.restoreSection")}>
        <RestoreSourcesCard onPickFile={pickFile} />
      </Section>
    </ScrollScreen>
  );
}
