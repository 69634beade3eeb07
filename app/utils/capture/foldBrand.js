import { foldText } from '../text/foldText';

/** Keeps only lowercase letters and digits, so "Black+Decker" equals "BLACK & DECKER". */
export function foldBrand(brand) {
  return foldText(brand ?? '').replace(/[^\p{L}\p{N}]/gu, '');
}
