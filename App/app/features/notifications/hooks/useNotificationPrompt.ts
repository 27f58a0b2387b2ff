// PLACEHOLDER
export function useNotificationPrompt(): () => void {
  return () => undefined;
}
