/** A manager may transfer an organization's item to their own account; its owner changes. */
export function isTransferToSelf(
  item: { orgId: string | null },
  sender: { email: string },
  toEmail: string,
): boolean {
  return item.orgId === null && toEmail === sender.email;
}
