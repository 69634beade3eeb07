/** Returns a `createId` whose UUIDs count from one, so that a run can be repeated exactly. */
export function createSequentialIds() {
  let idCount = 0;
  return function createId() {
    idCount += 1;
    return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  };
}
