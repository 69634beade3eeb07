import { createFakeCloud } from '../../test/fakes/createFakeCloud';
import { createSequentialIds } from '../../test/support/createSequentialIds';
import { seedInventory } from '../../test/support/seedInventory';
import { buildScenarioLocations } from '../scenarios/buildScenarioLocations';

export const OWNER_NAME = 'Ana';

// Reinstalling the preview clears localStorage, and this cloud with it.
const STORAGE_KEY = 'previewCloud';

/** The ids are a sequence, so that seeding again after a lost cloud gives the same records. */
async function seedOwnerZone(cloud, { settings, photoStore, clock }) {
  const zone = cloud.getZone(OWNER_NAME);
  const transaction = {
    now: clock.getTime(),
    createId: createSequentialIds(),
    reader: { getHighestCodeNumber: () => 0 },
    putRecord: zone.putRecord,
  };
  const locations = await buildScenarioLocations(settings.get('scenario'), photoStore);
  seedInventory(transaction, { locations });
  for (const { id, fields } of zone.listRecords().filter(({ type }) => type === 'photo')) {
    zone.state.photosById[id] = await photoStore.readBytes(fields.fileRef);
  }
}

/** Photo bytes do not fit in localStorage, and the one device of the preview has them anyway. */
function saveCloud(cloud, logger) {
  const omitPhotos = (key, value) => (key === 'photosById' ? {} : value);
  try {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(cloud.statesByOwnerName, omitPhotos));
  } catch (error) {
    // The next load starts a new cloud, into which an owner's device uploads everything again.
    localStorage.removeItem(STORAGE_KEY);
    logger.warn('The preview cloud exceeds the quota of localStorage', error);
  }
}

/** Resumes the cloud of the last page load. A new one has Ana's scenario when there is a `member`. */
export async function openPreviewCloud(context, member) {
  const storedStates = JSON.parse(localStorage.getItem(STORAGE_KEY));
  const cloud = createFakeCloud(storedStates ?? {});
  if (!storedStates && member) {
    // A new generation makes a device that knew a lost cloud read this one from its start.
    cloud.getZone(OWNER_NAME).state.generation = context.clock.getTime();
    await seedOwnerZone(cloud, context);
    cloud.putParticipant(OWNER_NAME, member);
  }
  window.addEventListener('pagehide', () => saveCloud(cloud, context.logger));
  return cloud;
}
