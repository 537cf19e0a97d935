import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { formatDate, t } from "@candleday/i18n";

import { useAppContext } from "../../runtime/useAppContext";
import { CardSlice } from "../common/Card";
import { CheckMark } from "../common/CheckMark";
import { Touchable } from "../common/Touchable";
import { DATE_ROW_CLASS_NAME, DateSummary } from "../transfer/DateSummary";
import type { ContactItem } from "./useContactSelection";

type ContactRowProps = ContactItem & {
  isFirst: boolean;
  isLast: boolean;
  setSelected: (contactIds: readonly string[], isSelected: boolean) => void;
};

// Memoized, so that ticking one row does not re-render the others.
export const ContactRow = memo(function ContactRow({
  birthday,
  status,
  isFirst,
  isLast,
  setSelected,
}: ContactRowProps): ReactElement {
  const { device } = useAppContext().services;
  const event = { ...birthday, kind: "birthday" } as const;
  const isSelected = status === "selected";

  function toggleSelection(): void {
    device.playSelectionHaptic();
    setSelected([birthday.contactId], !isSelected);
  }

  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      {status === "added" ? (
        // Not a disabled Touchable, which would dim the text below the required contrast.
        <View accessible className={DATE_ROW_CLASS_NAME}>
          <View className="opacity-30">
            <CheckMark isChecked={false} />
          </View>
          <DateSummary event={event} statusText={t("contacts:alreadyAdded")} />
        </View>
      ) : (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          label={`${birthday.title}, ${formatDate(birthday)}`}
          onPress={toggleSelection}
          className={DATE_ROW_CLASS_NAME}
        >
          <CheckMark isChecked={isSelected} />
          <DateSummary event={event} />
        </Touchable>
      )}
    </CardSlice>
  );
});
