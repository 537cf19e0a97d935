import { StackActions, useNavigation } from "@react-navigation/native";
import BookUser from "lucide-react-native/icons/book-user";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Plus from "lucide-react-native/icons/plus";
import UserLock from "lucide-react-native/icons/user-lock";
import type { ReactElement } from "react";

import { t } from "@candleday/i18n";

import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { LoadingState } from "../transfer/LoadingState";
import { ContactList } from "./ContactList";
import { useContactBirthdays } from "./useContactBirthdays";

function AddManuallyButton({ isPrimary = false }: { isPrimary?: boolean }): ReactElement {
  const navigation = useNavigation();
  function openEditor(): void {
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Events" }));
    navigation.navigate("EventEditor", {});
  }
  return (
    <Button
      variant={isPrimary ? "primary" : "secondary"}
      icon={Plus}
      label={t("contacts:empty.action")}
      onPress={openEditor}
    />
  );
}

export function ContactsImportScreen(): ReactElement {
  const { state, loadContacts, openSettings, requestMoreAccess } = useContactBirthdays();
  switch (state.status) {
    case "asking":
    case "loading":
      return (
        <LoadingState
          title={t(`contacts:${state.status}.title`)}
          message={t(`contacts:${state.status}.message`)}
        />
      );
    case "denied":
      return (
        <EmptyState
          icon={UserLock}
          title={t("contacts:denied.title")}
          message={t("contacts:denied.message")}
        >
          <Button label={t("openSettings")} onPress={openSettings} />
          <AddManuallyButton />
        </EmptyState>
      );
    case "failed":
      return (
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title={t("contacts:failed.title")}
          message={t("contacts:failed.message")}
        >
          <Button label={t("retry")} onPress={loadContacts} />
        </EmptyState>
      );
    case "loaded":
      if (state.birthdays.length > 0) {
        return (
          <ContactList
            birthdays={state.birthdays}
            isLimited={state.isLimited}
            onRequestMoreAccess={requestMoreAccess}
          />
        );
      }
      return (
        <EmptyState
          icon={BookUser}
          title={t("contacts:empty.title")}
          message={
            state.isLimited ? t("contacts:limited.emptyMessage") : t("contacts:empty.message")
          }
        >
          {state.isLimited && (
            <Button label={t("contacts:limited.emptyAction")} onPress={requestMoreAccess} />
          )}
          <AddManuallyButton isPrimary={!state.isLimited} />
        </EmptyState>
      );
  }
}
