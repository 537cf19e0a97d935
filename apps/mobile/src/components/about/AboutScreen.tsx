import Lock from "lucide-react-native/icons/lock";
import Shapes from "lucide-react-native/icons/shapes";
import Share from "lucide-react-native/icons/share";
import Smartphone from "lucide-react-native/icons/smartphone";
import Type from "lucide-react-native/icons/type";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";

import { t } from "@candleday/i18n";

import { useAppContext } from "../../runtime/useAppContext";
import { AppText } from "../common/AppText";
import { CandleMark } from "../common/CandleMark";
import { Card } from "../common/Card";
import { ListRow } from "../common/ListRow";
import { ScrollScreen } from "../common/ScrollScreen";
import { Section } from "../common/Section";

const ROW_ICONS = {
  "privacy.local": Lock,
  "privacy.sharing": Share,
  "privacy.deviceBackup": Smartphone,
  "credits.font": Type,
  "credits.icons": Shapes,
};

function AboutRow({ topic }: { topic: keyof typeof ROW_ICONS }): ReactElement {
  return (
    <ListRow
      icon={ROW_ICONS[topic]}
      label={t(`about:${topic}.title`)}
      description={t(`about:${topic}.message`)}
    />
  );
}

export function AboutScreen(): ReactElement {
  const { version } = useAppContext().services.buildInfo;
  return (
    <ScrollScreen>
      <View className="items-center gap-1">
        <CandleMark size={104} />
        <AppText role="heading" variant="countLarge" className="mt-2">
          {t("appName")}
        </AppText>
        <AppText color="mutedForeground">{t("about:version", { version })}</AppText>
      </View>
      <Section title={t("about:privacy.title")}>
        <Card>
          <AboutRow topic="privacy.local" />
          <AboutRow topic="privacy.sharing" />
          {/* On Android the app opts out of the device backup. */}
          {Platform.OS !== "android" && <AboutRow topic="privacy.deviceBackup" />}
        </Card>
      </Section>
      <Section title={t("about:credits.title")}>
        <Card>
          <AboutRow topic="credits.font" />
          <AboutRow topic="credits.icons" />
        </Card>
      </Section>
    </ScrollScreen>
  );
}
