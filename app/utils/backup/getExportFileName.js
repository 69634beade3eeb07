const padNumber = (value) => String(value).padStart(2, '0');

/** Returns "Lidless-2027-01-11.zip", with the local date. */
export function getExportFileName(timestamp, extension) {
  const date = new Date(timestamp);
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `Lidless-${parts.map(padNumber).join('-')}.${extension}`;
}
