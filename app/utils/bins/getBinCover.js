/** Returns the bin's newest photo, or null when it has none. */
export function getBinCover(bin) {
  return bin.photos[0] ?? null;
}
