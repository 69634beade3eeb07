export function createFakePeekCamera() {
  return { PeekCamera: () => null };
}
