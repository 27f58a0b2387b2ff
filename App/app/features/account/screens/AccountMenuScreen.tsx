// PLACEHOLDER
export function AccountMenuScreen() {
  return null;
}
