import { parseFindLink } from './findLinks';

test.each([
  ['lidless://find', ''],
  ['lidless://find?q=', ''],
  ['lidless://find?q=snow%20boots', 'snow boots'],
  ['lidless://find/?source=assistant&q=pi%C3%B1ata+grande', 'piñata grande'],
  ['lidless://find?q=100%', '100%'],
])('reads %s as the query "%s"', (url, query) => {
  expect(parseFindLink(url)).toEqual({ query });
});

test.each([null, 'lidless://finder', 'lidless://bin/1', 'https://example.com/find?q=tent'])(
  'ignores %s',
  (url) => {
    expect(parseFindLink(url)).toBeNull();
  },
);
