const createVerticalFold = (state) => ({
  state,
  orientation: 'vertical',
  bounds: { x: 420, y: 0, width: 0, height: 700 },
});

export const DEVICES = {
  phone: { width: 390, height: 844, fold: null },
  smallPhone: { width: 320, height: 640, fold: null },
  tablet: { width: 1180, height: 820, fold: null },
  unfolded: { width: 840, height: 700, fold: createVerticalFold('flat') },
  book: { width: 840, height: 700, fold: createVerticalFold('halfOpened') },
  tabletop: {
    width: 700,
    height: 840,
    fold: {
      state: 'halfOpened',
      orientation: 'horizontal',
      bounds: { x: 0, y: 400, width: 700, height: 0 },
    },
  },
};
