import type { SqlDatabase } from "@candleday/platform";

import { createSerialQueue } from "../utils/createSerialQueue";
import { logError } from "../utils/logError";
import { MIGRATIONS } from "./migrations";

export type Database = {
  /** Transactions share one connection, so they run one at a time. */
  runTransaction<Result>(work: (sql: SqlDatabase) => Promise<Result>): Promise<Result>;
};

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version ${storedVersion} exceeds the supported version ${supportedVersion}`);
  }
}

function createDatabase(sql: SqlDatabase): Database {
  const enqueue = createSerialQueue();
  return {
    runTransaction: (work) =>
      enqueue(async () => {
        try {
          await sql.execute("BEGIN");
          const result = await work(sql);
          await sql.execute("COMMIT");
          return result;
        } catch (error) {
          // SQLite rolls back by itself after some errors; the original error is the relevant one.
          await sql.execute("ROLLBACK").catch((cause: unknown) => logError("ROLLBACK", cause));
          throw error;
        }
      }),
  };
}

async function migrateSchema(sql: SqlDatabase, migrations: readonly string[]): Promise<void> {
  const [row] = await sql.query<{ user_version: number }>("PRAGMA user_version");
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length)
    throw new NewerSchemaError(storedVersion, migrations.length);
  if (storedVersion === migrations.length) return;
  for (const migration of migrations.slice(storedVersion)) await sql.execute(migration);
  await sql.execute(`PRAGMA user_version = ${migrations.length}`);
}

/** Configures the connection and migrates the schema. On failure the file is left unchanged. */
export async function prepareDatabase(
  sql: SqlDatabase,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  // Foreign keys are off by default, and the pragma is ignored inside a transaction.
  await sql.execute("PRAGMA foreign_keys = ON");
  const database = createDatabase(sql);
  await database.runTransaction(() => migrateSchema(sql, migrations));
  return database;
}
