import type { AuditLine } from '@tapsake/data/audits/schemas';
import type { Item } from '@tapsake/data/items/schemas';

export function findHolderName({ checkout, loan }: Item): string | null {
  return checkout?.holderName ?? loan?.borrowerName ?? null;
}

/** The line of a cached item, which is used until the server's line is downloaded. */
export function buildItemLine(
  auditId: string,
  item: Item,
  { isExpected }: { isExpected: boolean },
): AuditLine {
  return {
    id: item.id,
    auditId,
    itemId: item.id,
    isExpected,
    name: item.name,
    category: item.category,
    serialNumber: item.serialNumber,
    assetNumber: item.assetNumber,
    tagUid: item.tagUid,
    siteName: item.siteName,
    isLost: item.status === 'lost',
    lastScannedAt: item.lastScannedAt,
    holderName: findHolderName(item),
    marks: [],
    note: null,
    result: 'missing',
  };
}
