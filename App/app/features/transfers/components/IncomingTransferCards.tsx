// PLACEHOLDER
export function IncomingTransferCards() {
  return null;
}
