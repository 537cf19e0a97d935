import { expect, test } from "vitest";

import { createTestDatabase } from "../../../../test/fakes/createTestDatabase";
import { NewerSchemaError, prepareDatabase } from "./database";

const CREATE_TABLE = "CREATE TABLE items (name TEXT)";
const ADD_COLUMN = "ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 1";

async function createItemDatabase() {
  const sql = createTestDatabase();
  const database = await prepareDatabase(sql, [CREATE_TABLE]);
  await sql.execute("INSERT INTO items VALUES ('first')");
  return { sql, database };
}

test("applies only the migrations after the stored version", async () => {
  const { sql } = await createItemDatabase();
  await prepareDatabase(sql, [CREATE_TABLE, ADD_COLUMN]);
  expect(await sql.query("SELECT * FROM items")).toEqual([{ name: "first", size: 1 }]);
});

test("a failed migration leaves the schema and its version unchanged", async () => {
  const { sql } = await createItemDatabase();
  await expect(prepareDatabase(sql, [CREATE_TABLE, ADD_COLUMN, "INVALID"])).rejects.toThrow();
  expect(await sql.query("SELECT * FROM items")).toEqual([{ name: "first" }]);
  expect(await sql.query("PRAGMA user_version")).toEqual([{ user_version: 1 }]);
});

test("refuses a database from a newer version", async () => {
  const { sql } = await createItemDatabase();
  await expect(prepareDatabase(sql, [])).rejects.toThrow(NewerSchemaError);
});

test("a failed transaction does not affect a concurrent one", async () => {
  const { sql, database } = await createItemDatabase();
  await Promise.allSettled([
    database.runTransaction(async () => {
      await sql.execute("INSERT INTO items VALUES ('rolled back')");
      throw new Error("Injected failure");
    }),
    database.runTransaction(() => sql.execute("INSERT INTO items VALUES ('second')")),
  ]);
  expect(await sql.query("SELECT name FROM items")).toEqual([
    { name: "first" },
    { name: "second" },
  ]);
});
