import { createError } from '../utils/errors/createError';

// MIGRATIONS[n] upgrades `PRAGMA user_version` n to n + 1. Released entries never change.
const MIGRATIONS = [
  `CREATE TABLE records (
     zone_id TEXT NOT NULL,
     id TEXT NOT NULL,
     data TEXT NOT NULL,
     cloud_version TEXT,
     is_pending INTEGER NOT NULL,
     PRIMARY KEY (zone_id, id)
   );
   CREATE TABLE zones (id TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL);
   CREATE TABLE metadata (key TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL);`,
];

export async function migrateDatabase(connection) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    const message = `user_version ${storedVersion} exceeds the supported ${MIGRATIONS.length}`;
    throw createError('DATABASE_TOO_NEW', message);
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(MIGRATIONS[version]);
      await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
