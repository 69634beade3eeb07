/** Returns the text that a person looks for on the tub: its alias, or else its code. */
export function getBinLabel(bin) {
  return bin.labelAlias ?? bin.code;
}
