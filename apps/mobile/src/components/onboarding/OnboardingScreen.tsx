import Bell from "lucide-react-native/icons/bell";
import Contact from "lucide-react-native/icons/contact";
import Lock from "lucide-react-native/icons/lock";
import Send from "lucide-react-native/icons/send";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { t } from "@candleday/i18n";

import { useTheme } from "../../theme/ThemeProvider";
import { AppText } from "../common/AppText";
import { BottomBar } from "../common/BottomBar";
import { Button } from "../common/Button";
import { CandleMark } from "../common/CandleMark";
import { HeaderlessScreen } from "../common/HeaderlessScreen";
import { IconTile } from "../common/IconTile";
import { useOnboarding } from "./useOnboarding";

const FEATURES = [
  { key: "privacy", icon: Lock },
  { key: "reminders", icon: Bell },
  { key: "greetings", icon: Send },
] as const;

export function OnboardingScreen(): ReactElement {
  const { isStacked } = useTheme();
  const finishOnboarding = useOnboarding();
  return (
    <HeaderlessScreen>
      <ScrollView contentContainerClassName="grow">
        <View className="grow justify-center gap-8 px-7 py-6">
          <View className="items-center gap-1.5">
            <CandleMark size={isStacked ? 96 : 156} />
            <AppText role="heading" variant="screenTitle" className="mt-4">
              {t("appName")}
            </AppText>
            <AppText color="mutedForeground" className="text-center">
              {t("onboarding:tagline")}
            </AppText>
          </View>
          <View className="gap-5">
            {FEATURES.map(({ key, icon }) => (
              <View key={key} accessible className="flex-row items-center gap-3.5">
                <IconTile icon={icon} size="medium" />
                <View className="flex-1">
                  <AppText variant="bodyStrong">{t(`onboarding:${key}.title`)}</AppText>
                  <AppText variant="secondary" color="mutedForeground">
                    {t(`onboarding:${key}.message`)}
                  </AppText>
                </View>
              </View>
            ))}
          </View>
        </View>
        <AppText variant="secondary" color="mutedForeground" className="px-4 text-center">
          {t("onboarding:permissionNote")}
        </AppText>
      </ScrollView>
      <BottomBar>
        <Button
          label={t("onboarding:importContacts")}
          icon={Contact}
          onPress={() => finishOnboarding("ContactsImport")}
        />
        <Button
          label={t("onboarding:addManually")}
          variant="secondary"
          onPress={finishOnboarding}
        />
        <Button
          label={t("onboarding:restore")}
          variant="text"
          onPress={() => finishOnboarding("RestoreSources")}
        />
      </BottomBar>
    </HeaderlessScreen>
  );
}
