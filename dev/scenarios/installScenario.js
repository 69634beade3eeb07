import { buildScenarioLocations } from './buildScenarioLocations';
import { createInventoryStore } from '../../app/store/createInventoryStore';
import { seedInventory } from '../../test/support/seedInventory';

const INSTALLED_KEY = 'previewScenario';

async function eraseDevice({ database, photoStore }) {
  const connection = await database.open();
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  for (const { name } of tables) await connection.execAsync(`DROP TABLE ${name}`);
  await connection.execAsync('PRAGMA user_version = 0');
  await Promise.all(photoStore.listFileRefs().map(photoStore.removePhoto));
  localStorage.clear();
}

/**
 * Reinstalls the app when the scenario or the role differs from the last run's; otherwise the data
 * survives a reload. A member's device starts empty and gets the scenario from the fake cloud.
 */
export async function installScenario(context) {
  const { settings, photoStore } = context;
  const role = settings.get('role') ?? 'owner';
  const scenario = settings.get('scenario');

  function reinstallApp() {
    localStorage.removeItem(INSTALLED_KEY);
    window.location.reload();
  }
  settings.onChange('scenario', reinstallApp);
  settings.onChange('role', reinstallApp);

  const installation = `${scenario} ${role}`;
  if (localStorage.getItem(INSTALLED_KEY) === installation || settings.get('disk') !== 'free')
    return;
  await eraseDevice(context);
  if (role === 'owner') {
    const store = createInventoryStore(context);
    await store.open();
    await store.run(seedInventory, {
      locations: await buildScenarioLocations(scenario, photoStore),
    });
  }
  localStorage.setItem(INSTALLED_KEY, installation);
}
