import { useNavigation } from "@react-navigation/native";
import Info from "lucide-react-native/icons/info";
import Mail from "lucide-react-native/icons/mail";
import Tags from "lucide-react-native/icons/tags";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { t } from "@candleday/i18n";

import { Card } from "../common/Card";
import { HeaderlessScreen } from "../common/HeaderlessScreen";
import { ListRow } from "../common/ListRow";
import { ScreenHeader } from "../common/ScreenHeader";
import { Section } from "../common/Section";
import { DataSection } from "./DataSection";
import { FontSizeSection } from "./FontSizeSection";
import { NotificationSection } from "./NotificationSection";
import { useSendFeedback } from "./useSendFeedback";

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();

  const sendFeedback = useSendFeedback();
  return (
    <HeaderlessScreen>
      <ScreenHeader title={t("settings:title")} />
      <ScrollView contentContainerClassName="gap-5 px-4 pb-6">
        <NotificationSection />
        <FontSizeSection />
        <DataSection />
        <Section title={t("settings:more")}>
          <Card>
            <ListRow
              icon={Tags}
              label={t("tags:title")}
              onPress={() => navigation.navigate("Tags")}
            />
            <ListRow icon={Mail} label={t("settings:feedback.label")} onPress={sendFeedback} />
            <ListRow
              icon={Info}
              label={t("about:title")}
              onPress={() => navigation.navigate("About")}
            />
          </Card>
        </Section>
      </ScrollView>
    </HeaderlessScreen>
  );
}
