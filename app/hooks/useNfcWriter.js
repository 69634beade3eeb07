export function useNfcWriter() {
  return { isSupported: false, writeTag: null };
}
