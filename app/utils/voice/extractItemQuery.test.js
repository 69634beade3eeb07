import { extractItemQuery } from './extractItemQuery';

test.each([
  ['Where are my snow boots?', 'snow boots'],
  ['Where’s the extension cord', 'extension cord'],
  ['where did I put the hammer', 'hammer'],
  ['Which bin is the tent in?', 'tent'],
  ['Do you know where my gloves are', 'gloves'],
  ['Find the Christmas lights, please.', 'Christmas lights'],
  ['I’m looking for a flashlight', 'flashlight'],
  ['¿Dónde están las botas de nieve?', 'botas de nieve'],
  ['donde esta mi martillo', 'martillo'],
  ['¿En qué caja guardé el taladro?', 'taladro'],
  ['Busca unas pilas por favor', 'pilas'],
])('takes "%s" as a search for "%s"', (transcript, expected) => {
  expect(extractItemQuery(transcript)).toBe(expected);
});

test.each(['Thermos', 'Can opener', 'Lámpara de la mesa', '2.5 inch screws', 'Plug in'])(
  'keeps the item name "%s" whole',
  (name) => {
    expect(extractItemQuery(name)).toBe(name);
  },
);
