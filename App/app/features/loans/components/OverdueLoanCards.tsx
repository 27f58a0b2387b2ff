// PLACEHOLDER
export function OverdueLoanCards() {
  return null;
}
