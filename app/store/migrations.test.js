import { readFileSync } from 'node:fs';
import path from 'node:path';

import { selectBinPathText } from './selectors';
import { createFakeDatabase } from '../../test/fakes/createFakeDatabase';
import { readStoredSnapshot } from '../../test/support/openTestStore';

// The fixture was written by the release that introduced its version. Never regenerate it.
test('opens a version 1 database whole', async () => {
  const database = createFakeDatabase();
  const dump = readFileSync(path.join(__dirname, '../../test/fixtures/database-v1.sql'), 'utf8');
  await (await database.open()).execAsync(dump);

  const snapshot = await readStoredSnapshot({ database });

  expect(
    snapshot.bins.map((bin) => ({ ...bin, path: selectBinPathText(snapshot, bin) })),
  ).toMatchObject([
    {
      code: 'B001',
      labelAlias: 'NIÑOS',
      path: 'Étagère · Garage',
      items: [
        { name: 'Snow boots', brand: 'Sorel', quantity: 2, checkedOutAt: null },
        { name: 'Piñata', brand: null, quantity: 1, checkedOutAt: null },
      ],
      photos: [{ fileRef: '0b9d6c1e-3f52-4c7a-9d10-5a2f8e4b7c31.jpg' }],
    },
  ]);
});
