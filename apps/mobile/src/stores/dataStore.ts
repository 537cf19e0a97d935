import { createStore, type StoreApi } from "zustand/vanilla";

import type { CalendarEvent } from "@candleday/domain/event/event";
import type { Settings } from "@candleday/domain/settings/settings";
import type { Tag } from "@candleday/domain/tag/tag";
import type { Wish } from "@candleday/domain/wish/wish";
import type { SqlDatabase } from "@candleday/platform";

import type { Database } from "../db/database";
import { selectEvents } from "../repositories/eventRepository";
import { selectSettings } from "../repositories/settingsRepository";
import { selectTags } from "../repositories/tagRepository";
import { selectWishes } from "../repositories/wishRepository";
import { createSerialQueue } from "../utils/createSerialQueue";

export type AppData = { events: CalendarEvent[]; tags: Tag[]; wishes: Wish[]; settings: Settings };

/** The committed contents of the database. It has no `setState`, so the two cannot diverge. */
export type DataStore = Omit<StoreApi<AppData>, "setState"> & {
  /** Runs `work` in one transaction and, after the commit, merges its result into the state. */
  update(work: (sql: SqlDatabase, data: AppData) => Promise<Partial<AppData>>): Promise<void>;
};

export async function selectAppData(sql: SqlDatabase): Promise<AppData> {
  return {
    events: await selectEvents(sql),
    tags: await selectTags(sql),
    wishes: await selectWishes(sql),
    settings: await selectSettings(sql),
  };
}

/** The store exists only after a successful read, so an empty list always means no events. */
export async function loadDataStore(database: Database): Promise<DataStore> {
  const initialData = await database.runTransaction(selectAppData);
  const { setState, ...store } = createStore<AppData>(() => initialData);
  // Each update must see the state that the previous one produced.
  const enqueue = createSerialQueue();
  return {
    ...store,
    update: (work) =>
      enqueue(async () => {
        setState(await database.runTransaction((sql) => work(sql, store.getState())));
      }),
  };
}
