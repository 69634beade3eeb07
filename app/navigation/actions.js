// Each function takes any screen's `navigation` object.

export function showTab(navigation, screen, params) {
  navigation.navigate('Tabs', { screen, params }, { pop: true });
}

export function showBin(navigation, binId) {
  navigation.navigate('Bin', { binId }, { pop: true });
}

/**
 * Opens Peek in find mode.
 *
 * @param {{targets: {binId: string, itemId: string|null}[], query?: string}} guide
 */
export function startGuidance(navigation, guide) {
  showTab(navigation, 'Peek', { guide });
}

/**
 * Opens Find with the keyboard up, with a `query` filled in, or with `isListening` by voice. Find
 * acts on each new `request` object.
 */
export function showFind(navigation, { query, isListening = false } = {}) {
  showTab(navigation, 'Find', { request: { query, isListening } });
}
