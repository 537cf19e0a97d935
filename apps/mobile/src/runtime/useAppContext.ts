import { createContext, useContext } from "react";
import { useStore } from "zustand";

import type { CalendarDate } from "@candleday/domain/date/calendarDate";
import type { DeviceLocale } from "@candleday/platform";

import type { AppData } from "../stores/dataStore";
import type { ReminderState } from "../stores/reminderStore";
import type { AppContext } from "./AppContext";

const ReactAppContext = createContext<AppContext | null>(null);

export const AppContextProvider = ReactAppContext.Provider;

export function useAppContext(): AppContext {
  const context = useContext(ReactAppContext);
  if (context === null) throw new Error("useAppContext requires an AppContextProvider ancestor");
  return context;
}

export function useAppData<Value>(selector: (data: AppData) => Value): Value {
  return useStore(useAppContext().dataStore, selector);
}

export function useReminderState<Value>(selector: (state: ReminderState) => Value): Value {
  return useStore(useAppContext().reminderStore, selector);
}

export function useToday(): CalendarDate {
  return useStore(useAppContext().deviceStore, (state) => state.today);
}

export function useDeviceLocale(): DeviceLocale {
  return useStore(useAppContext().deviceStore, (state) => state.locale);
}
