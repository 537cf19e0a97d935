import { useMemo } from "react";

import { createContactDraft } from "@candleday/domain/contact/createContactDraft";
import {
  type ContactBirthday,
  getAddedContactIds,
} from "@candleday/domain/contact/listContactBirthdays";
import { partitionDuplicates } from "@candleday/domain/import/partitionDuplicates";
import { t } from "@candleday/i18n";

import { useAppContext, useDeviceLocale } from "../../runtime/useAppContext";
import { addEvents } from "../../stores/eventActions";
import { useDataSnapshot } from "../common/useDataSnapshot";
import { type ImportProgress, useImportRunner } from "../transfer/useImportRunner";

type ContactsImport = {
  addedIds: ReadonlySet<string>;
  storedEventCount: number;
  progress: ImportProgress | null;
  importBirthdays: (selectedBirthdays: ContactBirthday[]) => Promise<void>;
};

const MAX_LISTED_NAME_COUNT = 3;

function formatPhoneWarning(birthdays: ContactBirthday[]): string | null {
  if (birthdays.length === 0) return null;
  const names = birthdays.slice(0, MAX_LISTED_NAME_COUNT).map(({ title }) => title);
  const suffix = birthdays.length > names.length ? "…" : "";
  return t("contacts:phonesOmitted", { count: birthdays.length, names: names.join(", ") + suffix });
}

export function useContactsImport(birthdays: ContactBirthday[]): ContactsImport {
  const context = useAppContext();
  const { regionCode } = useDeviceLocale();
  const { events, settings } = useDataSnapshot();
  const { progress, runImport } = useImportRunner();
  const addedIds = useMemo(() => getAddedContactIds(birthdays, events), [birthdays, events]);

  const importBirthdays = (selectedBirthdays: ContactBirthday[]): Promise<void> =>
    runImport(selectedBirthdays.length, async (onProgress) => {
      const drafts = selectedBirthdays.map((birthday) =>
        createContactDraft(birthday, { ...settings, regionCode }),
      );
      const { newDrafts, duplicates } = partitionDuplicates(drafts, events);
      await addEvents(context, newDrafts, onProgress);

      const skippedCount = addedIds.size + duplicates.length;
      const omittedPhones = selectedBirthdays.filter(
        ({ phoneText }, index) => phoneText !== "" && drafts[index]?.phone === null,
      );
      const shortenedCount = selectedBirthdays.filter(
        ({ isTitleShortened }) => isTitleShortened,
      ).length;
      const warnings = [
        formatPhoneWarning(omittedPhones),
        shortenedCount > 0 && t("contacts:namesShortened", { count: shortenedCount }),
      ].filter(Boolean);
      const result = t("importResult", { addedCount: newDrafts.length, skippedCount });
      return { message: [result, ...warnings].join("\n"), hasWarning: warnings.length > 0 };
    });

  return { addedIds, storedEventCount: events.length, progress, importBirthdays };
}
