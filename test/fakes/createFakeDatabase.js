import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

let sqlJsPromise = null;

/**
 * Real SQLite in memory, behind the part of expo-sqlite's async API that the store uses. Every
 * `open` returns the same database, as after an app restart.
 *
 * @param {{bytes?: Uint8Array}} [options] The contents of a database file to start from.
 */
export function createFakeDatabase({ bytes } = {}) {
  let sqlite = null;
  let remainingWriteCount = Infinity;

  const connection = {
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async runAsync(sql, parameters) {
      if (remainingWriteCount <= 0) throw new Error('Error code 13: database or disk is full');
      remainingWriteCount -= 1;
      sqlite.run(sql, parameters);
    },
    async getAllAsync(sql, parameters) {
      const [{ columns, values } = { values: [] }] = sqlite.exec(sql, parameters);
      return values.map((row) =>
        Object.fromEntries(columns.map((name, index) => [name, row[index]])),
      );
    },
    async getFirstAsync(sql, parameters) {
      return (await connection.getAllAsync(sql, parameters))[0] ?? null;
    },
    async withTransactionAsync(task) {
      sqlite.exec('BEGIN');
      try {
        await task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
  };

  return {
    async open() {
      sqlJsPromise ??= initSqlJs();
      const { Database } = await sqlJsPromise;
      sqlite ??= new Database(bytes);
      return connection;
    },
    /** Makes every write fail once `afterWriteCount` more statements have run. */
    fillDisk({ afterWriteCount = 0 } = {}) {
      remainingWriteCount = afterWriteCount;
    },
    freeDisk() {
      remainingWriteCount = Infinity;
    },
    close: () => sqlite?.close(),
  };
}
