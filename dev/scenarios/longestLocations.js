import {
  MAX_ALIAS_LENGTH,
  MAX_BRAND_LENGTH,
  MAX_CHECKOUT_NOTE_LENGTH,
  MAX_CONTAINER_NAME_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_QUANTITY,
} from '../../app/utils/records/limits';

const fillText = (text, length) => ''.padEnd(length, `${text} `).replace(/ $/, 'W');

const item = {
  name: fillText('Waterproof extension cord with woven sleeve', MAX_ITEM_NAME_LENGTH),
  brand: fillText('Westinghouse Manufacturing', MAX_BRAND_LENGTH),
  quantity: MAX_QUANTITY,
};
const checkedOutItem = {
  ...item,
  checkedOutAt: Date.now(),
  checkoutNote: fillText('On loan to the neighbours across the road', MAX_CHECKOUT_NOTE_LENGTH),
};

/** Every text at the longest length that the store accepts. */
export const LONGEST_LOCATIONS = {
  [fillText('Grandmother’s workshop', MAX_CONTAINER_NAME_LENGTH)]: {
    [fillText('Metal rack behind the water heater', MAX_CONTAINER_NAME_LENGTH)]: [
      {
        code: 'B1000',
        labelAlias: fillText('WINTER DECORATIONS', MAX_ALIAS_LENGTH),
        items: [
          item,
          checkedOutItem,
          { ...item, name: 'W'.repeat(MAX_ITEM_NAME_LENGTH) },
          item,
          item,
        ],
      },
      { code: 'B1001', items: [item] },
      { code: 'B1002', labelAlias: 'W'.repeat(MAX_ALIAS_LENGTH) },
    ],
  },
};
