export function EntitlementProvider({ children }) {
  return children;
}
