import { buildAnswerCatalog } from './buildAnswerCatalog';
import { createFakeAssistant } from '../../../test/fakes/createFakeAssistant';
import { createTranslator } from '../../locales/createTranslator';

function buildPath(name, code, itemFields = {}) {
  return {
    item: { name, brand: null, checkedOutAt: null, checkoutNote: null, ...itemFields },
    bin: { id: code, code, labelAlias: null },
    shelf: { name: 'Rack' },
    location: { name: 'Garage' },
  };
}

async function askWhere(question, itemPaths, language = 'en') {
  const assistant = createFakeAssistant();
  const { t } = createTranslator({ language, languageTag: language });
  await assistant.saveAnswers(await buildAnswerCatalog(itemPaths, t));
  return assistant.askWhere(question);
}

test('names the one bin, with its shelf and location', async () => {
  expect(await askWhere('my snow boots', [buildPath('Snow boots', 'B003')])).toBe(
    'Snow boots: In bin B003, Rack, Garage.',
  );
});

test('names several bins, with the singular and plural as one item', async () => {
  const paths = [buildPath('Batteries', 'B001'), buildPath('Battery', 'B002')];
  expect(await askWhere('battery', paths)).toBe(
    'Batteries: In 2 bins. Bin B001, Rack, Garage. Bin B002, Rack, Garage.',
  );
});

test('counts the bins beyond the third', async () => {
  const paths = ['B001', 'B002', 'B003', 'B004', 'B005'].map((code) => buildPath('Rope', code));
  expect(await askWhere('rope', paths)).toMatch(/Bin B003, Rack, Garage\. And 2 more\.$/);
});

test('says when the item is in no bin', async () => {
  expect(await askWhere('kayak', [buildPath('Rope', 'B001')])).toBe('That isn’t in any bin.');
});

test('says that an item is taken out, with its note', async () => {
  const paths = [buildPath('Drill', 'B001', { checkedOutAt: 1, checkoutNote: 'On loan to Sam' })];
  expect(await askWhere('drill', paths)).toBe(
    'Drill: Taken out of bin B001, Rack, Garage. The note says: On loan to Sam.',
  );
});

test('names the bin that still holds the item before the one that it left', async () => {
  const paths = [buildPath('Drill', 'B001', { checkedOutAt: 1 }), buildPath('Drill', 'B002')];
  expect(await askWhere('drill', paths)).toBe(
    'Drill: In bin B002, Rack, Garage. Taken out of bin B001, Rack, Garage.',
  );
});

test('speaks the exact name before longer ones', async () => {
  const paths = [buildPath('Tent pegs', 'B001'), buildPath('Tent', 'B002')];
  expect(await askWhere('tent', paths)).toMatch(/^Tent: .* Tent pegs: /);
});

test('answers in Spanish, for a name in either number', async () => {
  expect(await askWhere('las luces', [buildPath('Luz de Navidad', 'B002')], 'es')).toBe(
    'Luz de Navidad: En la caja B002, Rack, Garage.',
  );
});

test('words the answer again when the shelf of an unchanged item is renamed', async () => {
  const { t } = createTranslator({ language: 'en', languageTag: 'en' });
  const path = buildPath('Rope', 'B001');
  await buildAnswerCatalog([path], t);
  const { answers } = await buildAnswerCatalog([{ ...path, shelf: { name: 'Floor' } }], t);
  expect(answers[0].text).toBe('Rope: In bin B001, Floor, Garage.');
});

test('stays within Siri’s phrase limit and still answers for every item', async () => {
  const paths = Array.from({ length: 400 }, (_, index) => buildPath(`Part ${index}`, 'B001'));
  const { t } = createTranslator({ language: 'en', languageTag: 'en' });
  const { suggestedNames, answers } = await buildAnswerCatalog(paths, t);
  expect([suggestedNames.length, answers.length]).toEqual([300, 400]);
});

test('finds an item by a fraction in its name', async () => {
  expect(await askWhere('1/2 screws', [buildPath('Screws 1/2', 'B001')])).toMatch(/In bin B001/);
});
