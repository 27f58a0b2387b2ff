import { createContext } from 'react';

import type { Item } from '@tapsake/data/items/schemas';
import type { ScanRequest } from '@tapsake/data/scans/schemas';

import { useRequiredContext } from '@app/hooks/useRequiredContext';

export interface CheckoutSheetHandle {
  /**
   * A `tag` that was read in the app is checked out or returned at once; a `url` shows a button.
   * The sheet logs `unsentScan`.
   */
  openCheckoutSheet: (item: Item, source: 'tag' | 'url', unsentScan?: ScanRequest) => void;
}

export const CheckoutSheetContext = createContext<CheckoutSheetHandle | null>(null);

export function useCheckoutSheet() {
  return useRequiredContext(CheckoutSheetContext, 'CheckoutSheetContext');
}
