import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { View } from "react-native";

import { t } from "@candleday/i18n";

import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { EventListBanners } from "./EventListBanners";

export function NoEventsState(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <View className="-mt-2 px-4">
        <EventListBanners />
      </View>
      <EmptyState title={t("events:empty.title")} message={t("events:empty.message")}>
        <Button
          label={t("add")}
          icon={Plus}
          onPress={() => navigation.navigate("EventEditor", {})}
        />
        <Button
          label={t("import")}
          variant="secondary"
          onPress={() => navigation.navigate("ImportSources")}
        />
      </EmptyState>
    </>
  );
}

export function NoMatchesState({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      title={t("events:noResults.title")}
      message={t("events:noResults.message")}
    >
      <Button label={t("clearSearch")} variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}
