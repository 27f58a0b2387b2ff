// PLACEHOLDER
export function useUnreadCount(_itemId?: string): number {
  return 0;
}
