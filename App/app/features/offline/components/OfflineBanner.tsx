// PLACEHOLDER
export function OfflineBanner() {
  return null;
}
