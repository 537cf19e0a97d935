import { openDatabaseAsync } from "expo-sqlite";

import type { SqlDatabase } from "@candleday/platform";

export async function openDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync("candleday.db");
  return {
    execute: (sql) => database.execAsync(sql),
    async run(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
