import { openTab, pressControl } from './renderApp';

export async function openShelf(shelfName) {
  await openTab('Shelves');
  await pressControl(new RegExp(`^${shelfName}`));
}

export async function openBin(shelfName, code) {
  await openShelf(shelfName);
  await pressControl(new RegExp(`^${code}`));
}
