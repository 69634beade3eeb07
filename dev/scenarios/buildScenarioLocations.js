import { LONGEST_LOCATIONS } from './longestLocations';
import { SAMPLE_LOCATIONS } from './sampleLocations';
import { generateLocations } from '../../test/support/generateLocations';
import { drawOpenBin } from '../drawings/drawOpenBin';

function generateBins(binCount, itemsPerBin) {
  const options = { itemCount: binCount * itemsPerBin, itemsPerBin, binsPerShelf: binCount };
  return generateLocations(options)['Room 1']['Shelf 1'];
}

/** About 10,000 items, in the longest lists that benchmarks/scrolling.spec.js scrolls. */
function generateLargeLocations() {
  return {
    Warehouse: {
      'Shelf of 200 bins': generateBins(200, 3),
      'Shelf of 2000 bins': generateBins(2000, 2),
      'Shelf of full bins': [...generateBins(1, 500), ...generateBins(1, 5000)],
    },
  };
}

const LOCATION_BUILDERS = {
  empty: () => ({}),
  sample: () => SAMPLE_LOCATIONS,
  free: () => ({ Garage: { 'Top shelf': SAMPLE_LOCATIONS.Garage['Top shelf'].slice(0, 3) } }),
  longest: () => LONGEST_LOCATIONS,
  large: generateLargeLocations,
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
