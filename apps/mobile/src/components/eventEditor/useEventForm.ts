import { useState } from "react";

import { hasDuplicate } from "@candleday/domain/event/getDuplicateKey";
import {
  type EventFormErrorCode,
  type EventFormErrors,
  type EventFormValues,
  parseEventForm,
} from "@candleday/domain/event/parseEventForm";
import { t } from "@candleday/i18n";

import type { StackParamList } from "../../navigation/routes";
import { useAppContext, useDeviceLocale, useToday } from "../../runtime/useAppContext";
import { addEvents, updateEvent } from "../../stores/eventActions";
import { useHeaderButton } from "../common/useHeaderButton";
import { useModalForm } from "../common/useModalForm";
import { getInitialFormValues } from "./getInitialFormValues";

export type FieldName = keyof EventFormValues;

export type EventForm = {
  values: EventFormValues;
  changeValues: (change: Partial<EventFormValues>) => void;
  getError: (field: FieldName) => string | undefined;
  /** True when another stored event has the same title, day and month. */
  isDuplicate: boolean;
};

function formatError(code: EventFormErrorCode, currentYear: number): string {
  return t(`editor:errors.${code}`, { currentYear });
}

/** Holds the editor's state and its Save button. `onInvalid` receives the fields that failed. */
export function useEventForm(
  params: StackParamList["EventEditor"],
  onInvalid: (fields: FieldName[]) => void,
): EventForm {
  const context = useAppContext();
  const currentYear = useToday().year;
  const { regionCode } = useDeviceLocale();
  const [{ initialValues, otherEvents, storedPhone }] = useState(() => {
    const data = context.dataStore.getState();
    return {
      initialValues: getInitialFormValues(data, params),
      otherEvents: data.events.filter(({ id }) => id !== params.eventId),
      storedPhone: data.events.find(({ id }) => id === params.eventId)?.phone ?? null,
    };
  });
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const commitForm = useModalForm(JSON.stringify(values) !== JSON.stringify(initialValues));

  // Errors first appear on Save, and from then on follow the typing.
  const result = parseEventForm(values, { currentYear, regionCode, storedPhone });
  const errors: EventFormErrors = hasSubmitted && result.status === "invalid" ? result.errors : {};

  const isDuplicate = result.status === "valid" && hasDuplicate(otherEvents, result.draft);

  function submitForm(): void {
    setHasSubmitted(true);
    if (result.status === "invalid") {
      onInvalid(Object.keys(result.errors) as FieldName[]);
      return;
    }
    const { eventId } = params;
    void commitForm(() =>
      eventId ? updateEvent(context, eventId, result.draft) : addEvents(context, [result.draft]),
    );
  }
  useHeaderButton("headerRight", { label: t("save"), onPress: submitForm, isPrimary: true });

  return {
    values,
    isDuplicate,
    changeValues: (change) => setValues((current) => ({ ...current, ...change })),
    getError: (field) => errors[field] && formatError(errors[field], currentYear),
  };
}
