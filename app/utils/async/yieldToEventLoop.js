/** Resolves after pending touches and renders have had their turn. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
