import { Database } from "node-sqlite3-wasm";

import type { SqlDatabase, SqlValue } from "@candleday/platform";

export type TestDatabase = SqlDatabase & {
  /** Every statement so far, in order. */
  statements: string[];
  /** Makes each statement for which `shouldFail` returns true reject; null ends the failures. */
  injectFailure: (shouldFail: ((statement: string) => boolean) | null) => void;
  /** Closes the file. `close` does not, so that the data survives a simulated restart. */
  dispose: () => void;
};

/** Real SQLite, in memory unless `filePath` is given. */
export function createTestDatabase(filePath?: string): TestDatabase {
  const database = new Database(filePath);
  // Matches the default on a phone, so a missing pragma in the app fails the tests.
  database.exec("PRAGMA foreign_keys = OFF");
  const statements: string[] = [];
  let shouldFail: ((statement: string) => boolean) | null = null;

  function recordStatement(statement: string): void {
    statements.push(statement);
    if (shouldFail?.(statement)) throw new Error(`Injected failure: ${statement.slice(0, 60)}`);
  }

  return {
    statements,
    async execute(statement) {
      recordStatement(statement);
      database.exec(statement);
    },
    async run(statement, parameters) {
      recordStatement(statement);
      database.run(statement, parameters);
    },
    async query<Row>(statement: string, parameters?: SqlValue[]) {
      recordStatement(statement);
      return database.all(statement, parameters) as Row[];
    },
    async close() {
      if (database.inTransaction) database.exec("ROLLBACK");
    },
    injectFailure(predicate) {
      shouldFail = predicate;
    },
    dispose: () => database.close(),
  };
}
