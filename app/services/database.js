import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'lidless.db';

/** `open` resolves to an expo-sqlite connection, of which the store uses the async API only. */
export function createDatabase() {
  return { open: () => openDatabaseAsync(DATABASE_NAME) };
}
