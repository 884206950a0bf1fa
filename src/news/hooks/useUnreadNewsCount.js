export function useUnreadNewsCount() {
  return 0;
}
