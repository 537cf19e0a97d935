import sqlite from "node-sqlite3-wasm";
import { expect, test, vi } from "vitest";

import { openDatabase } from "./openDatabase";

// Only the async API, which is all that expo-sqlite's web build offers without extra headers.
vi.mock("expo-sqlite", () => ({
  async openDatabaseAsync() {
    const database = new sqlite.Database();
    return {
      execAsync: async (sql) => database.exec(sql),
      runAsync: async (sql, parameters) => database.run(sql, parameters),
      getAllAsync: async (sql, parameters) => database.all(sql, parameters),
      closeAsync: async () => database.close(),
    };
  },
}));

test("bound values are stored and queried back", async () => {
  const database = await openDatabase();
  await database.execute("CREATE TABLE item (title, year); CREATE INDEX byYear ON item (year);");
  await database.run("INSERT INTO item VALUES (?, ?), (?, ?)", ["Jo'el", null, "Mira", 1995]);
  expect(await database.query("SELECT * FROM item WHERE title = ?", ["Jo'el"])).toEqual([
    { title: "Jo'el", year: null },
  ]);
});

test("a closed database rejects queries", async () => {
  const database = await openDatabase();
  await database.close();
  await expect(database.query("SELECT 1")).rejects.toThrow("closed");
});
