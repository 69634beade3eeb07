import fc from 'fast-check';

import { buildQrPath } from './buildQrPath';
import { buildBinLink } from '../links/binLinks';

test('encodes every bin link in the 29 modules of version 3', () => {
  fc.assert(
    fc.property(fc.uuid(), (binId) => {
      expect(buildQrPath(buildBinLink(binId)).moduleCount).toBe(29);
    }),
  );
});

test('encodes a link with a lowercase id in a larger version', () => {
  expect(buildQrPath('lidless://bin/3f2b8c1e-7a4d-4e9b-b6f0-5c1d2e3a4b5c').moduleCount).toBe(33);
});

test('draws the top edge of the first finder pattern as one line', () => {
  expect(buildQrPath('B014').path).toMatch(/^M0 0\.5H7M/);
});
