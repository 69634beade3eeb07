import { LONGEST_LOCATIONS } from './longestLocations';
import { SAMPLE_LOCATIONS } from './sampleLocations';
import { generateLocations } from '../../test/support/generateLocations';
import { drawOpenBin } from '../drawings/drawOpenBin';

const LARGE_ITEM_COUNT = 10000;

const LOCATION_BUILDERS = {
  empty: () => ({}),
  sample: () => SAMPLE_LOCATIONS,
  free: () => ({ Garage: { 'Top shelf': SAMPLE_LOCATIONS.Garage['Top shelf'].slice(0, 3) } }),
  longest: () => LONGEST_LOCATIONS,
  large: () => generateLocations({ itemCount: LARGE_ITEM_COUNT, binsPerShelf: 200 }),
};

/** Returns the scenario in seedInventory's form, after drawing its photos into `photoStore`. */
export async function buildScenarioLocations(scenario, photoStore) {
  const locations = structuredClone(LOCATION_BUILDERS[scenario]());
  const bins = Object.values(locations).flatMap((shelves) => Object.values(shelves).flat());

  for (const bin of bins.filter(({ photo }) => photo)) {
    const angles = Array.from({ length: bin.photo.count ?? 1 }, (_, index) => index).reverse();
    bin.fileRefs = await Promise.all(
      angles.map((angleIndex) => photoStore.importPhoto(drawOpenBin({ ...bin.photo, angleIndex }))),
    );
  }
  return locations;
}
