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

function formatWarning(key: "phonesOmitted" | "namesShortened", count: number): string | null {
  return count > 0 ? t(`contacts:${key}`, { count }) : null;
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
      const shortenedNames = selectedBirthdays.filter((birthday) => birthday.isTitleShortened);
      const lines = [
        t("importResult", { addedCount: newDrafts.length, skippedCount }),
        formatWarning("phonesOmitted", omittedPhones.length),
        formatWarning("namesShortened", shortenedNames.length),
      ];
      return lines.filter(Boolean).join("\n");
    });

  return { addedIds, storedEventCount: events.length, progress, importBirthdays };
}
