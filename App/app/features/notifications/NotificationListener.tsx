// PLACEHOLDER
export function NotificationListener() {
  return null;
}
