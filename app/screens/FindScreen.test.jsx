import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressControl, renderApp } from '../../test/support/renderApp';

const FIELD_LABEL = 'Find an item';
const DRILL = { name: 'Drill', checkedOutAt: 1000, checkoutNote: 'On loan to Sam' };
const LOCATIONS = {
  Garage: {
    'Top shelf': [
      {
        code: 'B014',
        items: [{ name: 'Light bulbs', brand: 'Philips', quantity: 6 }, 'Batteries', DRILL],
      },
      { code: 'B002', labelAlias: 'XMAS', items: ['String lights'] },
      { code: 'B005', labelAlias: 'CAMPING', items: ['Tent'] },
    ],
  },
  Attic: { Floor: [{ code: 'B004', labelAlias: 'XMAS' }] },
};
const VIEWER_ZONE = { id: 'shared', role: 'viewer', ownerName: 'Ana' };

async function openFind(options) {
  const app = await renderApp({ locations: LOCATIONS, ...options });
  await openTab('Find');
  return app;
}

async function searchFor(query, options) {
  const app = await openFind(options);
  await enterText(FIELD_LABEL, query);
  return app;
}

describe('results', () => {
  it('shows the item with its bin, shelf and location', async () => {
    await searchFor('bulb');
    expect(screen.getByText('Light bulbs')).toBeOnTheScreen();
    expect(screen.getByText('B014')).toBeOnTheScreen();
    expect(screen.getByText('Top shelf · Garage')).toBeOnTheScreen();
  });

  it('counts the items and their bins', async () => {
    await searchFor('light');
    expect(screen.getByText('2 items in 2 bins')).toBeOnTheScreen();
  });

  it('shows the code beside an alias that two bins share', async () => {
    await searchFor('string');
    expect(screen.getByText('B002')).toBeOnTheScreen();
  });

  it('shows only the alias when it is unique', async () => {
    await searchFor('tent');
    expect(screen.getByText('CAMPING')).toBeOnTheScreen();
    expect(screen.queryByText('B005')).toBeNull();
  });

  it('says that an item is out, with its note', async () => {
    await searchFor('drill');
    expect(screen.getByText('Taken out · On loan to Sam')).toBeOnTheScreen();
  });

  it('opens the bin of a result', async () => {
    await searchFor('bulb');
    await pressControl(/Light bulbs/);
    expect(await screen.findByText('Batteries')).toBeOnTheScreen();
  });

  it.each(['Guide me', 'Guide me to all'])('returns to Peek on "%s"', async (label) => {
    await searchFor(label === 'Guide me' ? 'bulb' : 'light');
    await pressControl(label);
    expect(screen.getByRole('tab', { name: 'Peek' })).toBeSelected();
  });
});

describe('without a match', () => {
  it('suggests a near spelling under "Not in any bin"', async () => {
    await searchFor('batery');
    expect(screen.getByText('Not in any bin')).toBeOnTheScreen();
    expect(screen.getByText('Did you mean')).toBeOnTheScreen();
    expect(screen.getByText('Batteries')).toBeOnTheScreen();
  });

  it('adds the item to the bin that the user picks, and then finds it there', async () => {
    await searchFor('kayak paddle');
    await pressControl('Add to a bin');
    await pressControl(/CAMPING/);
    expect(await screen.findByText('1 item in 1 bin')).toBeOnTheScreen();
    expect(screen.getByText('Added to CAMPING')).toBeOnTheScreen();
  });

  it('offers a viewer no way to add it', async () => {
    await searchFor('kayak', { zone: VIEWER_ZONE });
    expect(screen.getByText('Not in any bin')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to a bin' })).toBeNull();
  });
});

describe('with an empty field', () => {
  it('lists the recently updated bins', async () => {
    await openFind();
    expect(screen.getByText('Recently updated')).toBeOnTheScreen();
    expect(screen.getByText('String lights')).toBeOnTheScreen();
  });

  it('returns to that list when the search is cleared', async () => {
    await searchFor('tent');
    await pressControl('Clear search');
    expect(screen.getByText('Recently updated')).toBeOnTheScreen();
  });

  it('puts back an item that is out with one tap', async () => {
    await openFind();
    await pressControl('Put back');
    expect(screen.queryByText('On loan to Sam')).toBeNull();
  });

  it('restores the note when putting back is undone', async () => {
    await openFind();
    await pressControl('Put back');
    await pressControl('Undo');
    expect(screen.getByText('On loan to Sam')).toBeOnTheScreen();
  });

  it('shows a viewer what is out, without Put back', async () => {
    await openFind({ zone: VIEWER_ZONE });
    expect(screen.getByText('On loan to Sam')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Put back' })).toBeNull();
  });

  it('leads to Shelves when there are no bins', async () => {
    await openFind({ locations: undefined });
    await pressControl('Go to Shelves');
    expect(await screen.findByText('Add your first shelf')).toBeOnTheScreen();
  });
});
