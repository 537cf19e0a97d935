import { useCallback, useMemo, useState } from "react";

import type { ContactBirthday } from "@candleday/domain/contact/listContactBirthdays";
import { foldForSearch, listSearchWords } from "@candleday/domain/text/foldForSearch";

export type ContactItem = {
  birthday: ContactBirthday;
  status: "selected" | "deselected" | "added";
};

type ContactSelection = {
  query: string;
  setQuery: (query: string) => void;
  /** The contacts that match the query. */
  items: ContactItem[];
  /** Includes selected contacts that the query hides. */
  selectedBirthdays: ContactBirthday[];
  setSelected: (contactIds: readonly string[], isSelected: boolean) => void;
};

/** Every contact that is not added yet starts selected, including those that are shared later. */
export function useContactSelection(
  birthdays: ContactBirthday[],
  addedIds: ReadonlySet<string>,
): ContactSelection {
  const [query, setQuery] = useState("");

  const [deselectedIds, setDeselectedIds] = useState<ReadonlySet<string>>(new Set());
  const searchTexts = useMemo(
    () => birthdays.map(({ title }) => foldForSearch(title)),
    [birthdays],
  );

  const allItems = useMemo(
    () =>
      birthdays.map((birthday): ContactItem => {
        if (addedIds.has(birthday.contactId)) return { birthday, status: "added" };
        return {
          birthday,
          status: deselectedIds.has(birthday.contactId) ? "deselected" : "selected",
        };
      }),
    [birthdays, addedIds, deselectedIds],
  );
  const items = useMemo(() => {
    const words = listSearchWords(query);
    return allItems.filter((_, index) => words.every((word) => searchTexts[index]?.includes(word)));
  }, [allItems, searchTexts, query]);
  const selectedBirthdays = useMemo(
    () => allItems.filter(({ status }) => status === "selected").map(({ birthday }) => birthday),
    [allItems],
  );

  const setSelected = useCallback((contactIds: readonly string[], isSelected: boolean) => {
    setDeselectedIds((previousIds) => {
      const ids = new Set(previousIds);
      for (const contactId of contactIds) {
        if (isSelected) ids.delete(contactId);
        else ids.add(contactId);
      }
      return ids;
    });
  }, []);

  return { query, setQuery, items, selectedBirthdays, setSelected };
}
