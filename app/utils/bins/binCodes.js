const BIN_CODE_PATTERN = /^B\d{3,9}$/;
const MIN_DIGIT_COUNT = 3;

export function isBinCode(value) {
  return typeof value === 'string' && BIN_CODE_PATTERN.test(value);
}

export function formatBinCode(codeNumber) {
  return `B${String(codeNumber).padStart(MIN_DIGIT_COUNT, '0')}`;
}

export function parseBinCode(code) {
  return Number(code.slice(1));
}
