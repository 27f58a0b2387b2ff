// PLACEHOLDER
export function useScanSheet() {
  /** `linkDefaults` preselects the owner and site if the tag turns out to be unlinked. */
  return { startScan: (_linkDefaults?: { orgId?: string; siteId?: string }): void => undefined };
}
