// PLACEHOLDER
import type { ReactNode } from 'react';

export function ScanSheetProvider({ children }: { children: ReactNode }) {
  return children;
}
