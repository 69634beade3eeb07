import { selectShelfInView, selectWritableZones, sortBinsByLabel } from './selectors';
import { openTestStore } from '../../test/support/openTestStore';

test('sorts "Box 2" before "Box 10"', () => {
  const bins = [
    { code: 'B001', labelAlias: 'Box 10' },
    { code: 'B002', labelAlias: 'Box 2' },
  ];
  expect(sortBinsByLabel(bins).map((bin) => bin.labelAlias)).toEqual(['Box 2', 'Box 10']);
});

test('offers no writable zone to a viewer who owns no location', async () => {
  const store = await openTestStore({
    zone: { id: 'ana', role: 'viewer' },
    locations: { Cabin: {} },
  });
  expect(selectWritableZones(store.getSnapshot())).toEqual([]);
});

describe('selectShelfInView', () => {
  async function openShelves() {
    const snapshot = (
      await openTestStore({ locations: { Garage: { Top: [{}, {}], Floor: [{}] } } })
    ).getSnapshot();
    const [top, floor] = snapshot.locations[0].shelves;
    return { snapshot, top, floor };
  }

  test('selects the shelf with the most bins in view', async () => {
    const { snapshot, top, floor } = await openShelves();
    const binIds = snapshot.bins.map(({ id }) => id);
    expect(selectShelfInView(snapshot, binIds, floor.id)).toBe(top.id);
  });

  test('stays on the current shelf when nothing is in view', async () => {
    const { snapshot, floor } = await openShelves();
    expect(selectShelfInView(snapshot, [], floor.id)).toBe(floor.id);
  });
});
