// PLACEHOLDER
export function InvitationCards() {
  return null;
}
