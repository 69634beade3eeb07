export function useInviteLinks() {
  return undefined;
}
