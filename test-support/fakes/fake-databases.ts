import initSqlJs, { type Database, type SqlJsStatic } from "sql.js";

import type { SqlDatabase, SqlDatabaseOpener, SqlValue } from "@/src/types/services.types";

type FakeDatabases = SqlDatabaseOpener & {
  /** In-memory SQLite databases by name. They outlive their connections, as files do. */
  files: Map<string, Database>;
  importFile(name: string, bytes: Uint8Array): void;
  /** While set, every statement that matches `pattern` fails, as it would on a full disk. */
  failStatements(pattern: RegExp | null): void;
};

let sqlJs: Promise<SqlJsStatic> | undefined;

export function selectRows<Row>(database: Database, sql: string, parameters: SqlValue[] = []) {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

function rollBackOpenTransaction(database: Database) {
  // SAVEPOINT opens a transaction if none is open, so that ROLLBACK always has one to end.
  database.run("SAVEPOINT reopening; ROLLBACK");
}

export async function createFakeDatabases(): Promise<FakeDatabases> {
  const { Database } = await (sqlJs ??= initSqlJs());
  const files = new Map<string, Database>();
  const openConnections = new Map<string, SqlDatabase>();
  let failingPattern: RegExp | null = null;

  /** A second connection ends the first, as a restart after a crash does. */
  async function openDatabase(name: string) {
    const database = files.get(name) ?? new Database();
    files.set(name, database);
    rollBackOpenTransaction(database);

    function assertExecutable(sql: string) {
      if (openConnections.get(name) !== connection) throw new Error("The database is closed.");
      if (failingPattern?.test(sql)) throw new Error("database or disk is full");
    }
    const connection: SqlDatabase = {
      async executeScript(sql) {
        assertExecutable(sql);
        database.exec(sql);
      },
      async executeStatement(sql, parameters) {
        assertExecutable(sql);
        database.run(sql, parameters);
      },
      async executeQuery(sql, parameters) {
        assertExecutable(sql);
        return selectRows(database, sql, parameters);
      },
      async close() {
        if (openConnections.get(name) === connection) openConnections.delete(name);
      },
    };
    openConnections.set(name, connection);
    return connection;
  }

  return {
    files,
    openDatabase,
    deleteDatabase: async (name) => void files.delete(name),
    importFile: (name, bytes) => void files.set(name, new Database(bytes)),
    failStatements: (pattern) => void (failingPattern = pattern),
  };
}
