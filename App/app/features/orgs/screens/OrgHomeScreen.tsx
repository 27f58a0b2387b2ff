// PLACEHOLDER
export function OrgHomeScreen() {
  return null;
}
