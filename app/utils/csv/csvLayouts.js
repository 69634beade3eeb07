import mapValues from 'lodash/mapValues';

import { foldText } from '../text/foldText';

/**
 * One row's text in the inventory's terms. A missing value is the empty string.
 *
 * @typedef {object} CsvEntry
 * @property {string} location
 * @property {string} shelf
 * @property {string} bin A bin code, or the bin's name.
 * @property {string} label
 * @property {string} name
 * @property {string} brand
 * @property {string} quantity
 * @property {string[]} [path] The names that `location`, `shelf` and `label` came from.
 * @property {boolean} [isFolder]
 */

const PATH_SEPARATOR = ' / ';
const EMPTY_ENTRY = {
  location: '',
  shelf: '',
  bin: '',
  label: '',
  name: '',
  brand: '',
  quantity: '',
};

const splitPath = (text) => text.split(PATH_SEPARATOR);

/** The last name is the bin, the first the location, and those between them the shelf. */
function buildPathEntry(names, itemCells) {
  const path = names.filter(Boolean);
  const [location = '', ...shelfNames] = path.slice(0, -1);
  const shelf = shelfNames.join(PATH_SEPARATOR);
  return { ...EMPTY_ENTRY, ...itemCells, path, location, shelf, label: path.at(-1) ?? '' };
}

const HOMEBOX_LAYOUT = {
  headersByField: {
    path: ['hb location'],
    name: ['hb name'],
    brand: ['hb manufacturer'],
    quantity: ['hb quantity'],
  },
  requiredFields: ['path', 'name'],
  buildEntry: ({ path, ...itemCells }) => buildPathEntry(splitPath(path), itemCells),
};

// OpenBin writes no location, shelf or brand, but a sheet with its other headers may add them.
const OPENBIN_LAYOUT = {
  headersByField: {
    location: ['location'],
    shelf: ['shelf'],
    binName: ['bin name'],
    area: ['area'],
    name: ['item'],
    brand: ['brand'],
    quantity: ['quantity'],
  },
  requiredFields: ['binName', 'area', 'name', 'quantity'],
  buildEntry: ({ location, area, shelf, binName, ...itemCells }) =>
    buildPathEntry(binName ? [location, ...splitPath(area), shelf, binName] : [], itemCells),
};

const SORTLY_LAYOUT = {
  headersByField: {
    name: ['entry name'],
    type: ['entry type'],
    brand: ['brand', 'manufacturer'],
    quantity: ['quantity'],
    level0: ['primary folder'],
    level1: ['subfolder level1'],
    level2: ['subfolder level2'],
    level3: ['subfolder level3'],
    level4: ['subfolder level4'],
  },
  requiredFields: ['name', 'level0'],
  buildEntry({ name, type, brand, quantity, ...levels }) {
    const folders = Object.values(levels).filter(Boolean);
    if (foldText(type) !== 'folder') return buildPathEntry(folders, { name, brand, quantity });
    const path = folders.at(-1) === name ? folders : [...folders, name];
    return buildPathEntry(path, { isFolder: true });
  },
};

const splitHeaders = (text) => text.split(/,\s+/);

// The app's own export, and sheets made by hand. An earlier header wins over a later one.
const SHEET_LAYOUT = {
  headersByField: mapValues(
    {
      location: 'location, location name, room, area, lugar, ubicacion, habitacion, zona',
      shelf: 'shelf, shelf name, rack, estante, estanteria, balda, repisa',
      bin: `bin, bin code, bin name, bin number, bin no, bin id, bins, box, box name, box number,
        box no, tote, tub, container, caja, numero de caja, cajas, contenedor`,
      label: 'label, bin label, alias, etiqueta',
      name: `item, item name, items, name, contents, description, objeto, objetos, articulo,
        articulos, nombre, contenido, descripcion`,
      brand: 'brand, manufacturer, marca, fabricante',
      quantity: 'quantity, qty, count, amount, cantidad, cant, unidades, uds',
    },
    splitHeaders,
  ),
  requiredFields: ['bin', 'name'],
  reportsUnreadColumns: true,
  buildEntry: (cells) => cells,
};

const LAYOUTS = [HOMEBOX_LAYOUT, SORTLY_LAYOUT, OPENBIN_LAYOUT, SHEET_LAYOUT];

/** Ignores case, accents and punctuation, so "HB.name" is "hb name" and "Qty." is "qty". */
export function normalizeHeader(cell) {
  return foldText(cell)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

function findColumnIndex(headers, acceptedHeaders) {
  return headers.indexOf(acceptedHeaders.find((header) => headers.includes(header)));
}

/**
 * Returns `{ layout, indexByField }` when `cells` are a header row, and otherwise undefined. The
 * index of an absent column is -1.
 */
export function matchHeader(cells) {
  const headers = cells.map(normalizeHeader);
  return LAYOUTS.map((layout) => ({
    layout,
    indexByField: mapValues(layout.headersByField, (accepted) =>
      findColumnIndex(headers, accepted),
    ),
  })).find(({ layout, indexByField }) =>
    layout.requiredFields.every((field) => indexByField[field] >= 0),
  );
}
