import type { ItemSummary } from '@tapsake/data/items/schemas';

import { joinDetails } from '@app/utils/formatText';

/** The detail line that tells items with the same name apart. */
export function describeItemIdentity({ assetNumber, category, siteName }: ItemSummary): string {
  return joinDetails(assetNumber ?? category, siteName);
}
