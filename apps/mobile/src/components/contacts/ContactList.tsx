import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import CircleCheck from "lucide-react-native/icons/circle-check";
import SearchX from "lucide-react-native/icons/search-x";
import UserLock from "lucide-react-native/icons/user-lock";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ContactBirthday } from "@candleday/domain/contact/listContactBirthdays";
import { t } from "@candleday/i18n";

import { AppText } from "../common/AppText";
import { Banner } from "../common/Banner";
import { BottomBar } from "../common/BottomBar";
import { Button } from "../common/Button";
import { IconTile } from "../common/IconTile";
import { KeyboardSafeArea } from "../common/KeyboardSafeArea";
import { LIST_PROPS } from "../common/listProps";
import { SearchField } from "../common/SearchField";
import { TextButton } from "../common/TextButton";
import { useHeaderButton } from "../common/useHeaderButton";
import { ImportAction } from "../transfer/ImportAction";
import { TransferHeading } from "../transfer/TransferHeading";
import { ContactRow } from "./ContactRow";
import { type ContactItem, useContactSelection } from "./useContactSelection";
import { useContactsImport } from "./useContactsImport";

type ContactListProps = {
  birthdays: ContactBirthday[];
  isLimited: boolean;
  onRequestMoreAccess: () => void;
};

function getContactId({ birthday }: ContactItem): string {
  return birthday.contactId;
}

function NoMatches({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <View className="items-center gap-2 pt-6">
      <IconTile icon={SearchX} size="large" />
      <AppText role="heading" variant="cardTitle">
        {t("contacts:noMatches")}
      </AppText>
      <TextButton label={t("clearSearch")} variant="bodyStrong" onPress={onClear} />
    </View>
  );
}

export function ContactList({
  birthdays,
  isLimited,
  onRequestMoreAccess,
}: ContactListProps): ReactElement {
  const navigation = useNavigation();
  const { addedIds, storedEventCount, progress, importBirthdays } = useContactsImport(birthdays);
  const { query, setQuery, items, selectedBirthdays, setSelected } = useContactSelection(
    birthdays,
    addedIds,
  );
  const selectedCount = selectedBirthdays.length;
  const isAllAdded = addedIds.size === birthdays.length;
  const hasDeselectedItem = items.some(({ status }) => status === "deselected");
  const selectAllButton = {
    label: hasDeselectedItem ? t("selectAll") : t("deselectAll"),
    onPress: () => setSelected(items.map(getContactId), hasDeselectedItem),
  };
  useHeaderButton(
    "headerRight",
    items.some(({ status }) => status !== "added") ? selectAllButton : null,
  );

  const header = (
    <View className="gap-3 pb-3 pt-2">
      <TransferHeading
        title={t("contacts:title")}
        subtitle={t("contacts:found", { count: birthdays.length })}
      />
      {isLimited && (
        <Banner
          icon={UserLock}
          message={t("contacts:limited.banner")}
          action={{ label: t("contacts:limited.action"), onPress: onRequestMoreAccess }}
        />
      )}
      {isAllAdded && !isLimited && (
        <Banner icon={CircleCheck} tone="success" message={t("contacts:allAdded")} />
      )}
      <SearchField label={t("contacts:search")} value={query} onChangeText={setQuery} />
    </View>
  );

  return (
    <KeyboardSafeArea>
      <FlashList
        {...LIST_PROPS}
        data={items}
        renderItem={({ item, index }) => (
          <ContactRow
            {...item}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            setSelected={setSelected}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoMatches onClear={() => setQuery("")} />}
      />
      <BottomBar>
        <ImportAction progress={progress} resultingEventCount={storedEventCount + selectedCount}>
          {isAllAdded ? (
            <Button variant="secondary" label={t("done")} onPress={navigation.goBack} />
          ) : (
            <Button
              label={t("contacts:import", { count: selectedCount })}
              disabled={selectedCount === 0}
              onPress={() => importBirthdays(selectedBirthdays)}
            />
          )}
        </ImportAction>
      </BottomBar>
    </KeyboardSafeArea>
  );
}
