import { createContext } from 'react';

import { useRequiredContext } from '@app/hooks/useRequiredContext';

import type { RunScanTask } from '../sheet/useScanTaskRunner';

/** The owner and site that Link Tag preselects. */
export interface LinkDefaults {
  orgId?: string;
  siteId?: string;
}

interface ScanSheetActions {
  /** Reads a tag and opens its screen. */
  startScan: (linkDefaults?: LinkDefaults) => void;
  runScanTask: RunScanTask;
}

export const ScanSheetContext = createContext<ScanSheetActions | null>(null);

export function useScanSheet(): ScanSheetActions {
  return useRequiredContext(ScanSheetContext, 'ScanSheetContext');
}
