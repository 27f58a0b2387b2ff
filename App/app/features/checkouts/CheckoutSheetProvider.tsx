// PLACEHOLDER
import type { ReactNode } from 'react';

export function CheckoutSheetProvider({ children }: { children: ReactNode }) {
  return children;
}
