import times from 'lodash/times';

import { PACK_COUNT } from './fileSet';
import { buildInviteUrl, findInviteFileIds, isInviteUrl } from './inviteLinks';

const FILE_IDS = times(PACK_COUNT + 1, (index) => `1aB-cD_eF0123456789${index}`);
const INVITE_URL = buildInviteUrl(FILE_IDS);

test('finds the file ids in a pasted message', () => {
  expect(findInviteFileIds(`Join me:\n${INVITE_URL}.\nSee you`)).toEqual(FILE_IDS);
});

test.each([
  ['too few ids', buildInviteUrl(FILE_IDS.slice(1))],
  ['a path in an id', buildInviteUrl(['../about?fields=user', ...FILE_IDS.slice(1)])],
  ['another scheme', INVITE_URL.replace('lidless', 'https')],
])('finds nothing in a link with %s', (_description, text) => {
  expect(findInviteFileIds(text)).toBeNull();
});

test.each([
  [INVITE_URL, true],
  ['lidless://join', true],
  ['lidless://joined', false],
  ['lidless://bin/1', false],
])('isInviteUrl(%s) is %s', (url, expected) => {
  expect(isInviteUrl(url)).toBe(expected);
});
