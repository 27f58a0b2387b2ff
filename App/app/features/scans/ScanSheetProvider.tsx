import type { ReactNode } from 'react';

import { ModalSheet } from '@app/components/overlays/ModalSheet';
import { UnderlyingContent } from '@app/components/overlays/UnderlyingContent';

import { type LinkDefaults, ScanSheetContext } from './hooks/useScanSheet';
import { useTagDispatch } from './hooks/useTagDispatch';
import { useTagUrlListener } from './hooks/useTagUrlListener';
import { ScanSheetContent } from './sheet/ScanSheetContent';
import { useScanTaskRunner } from './sheet/useScanTaskRunner';

/** Hosts the app's one scan sheet, and opens the tags that arrive by URL. */
export function ScanSheetProvider({ children }: { children: ReactNode }) {
  const { isOpen, state, closeSheet, runScanTask } = useScanTaskRunner();
  const { dispatchTappedTag, dispatchTagCode } = useTagDispatch();

  useTagUrlListener({
    // Android opens the URL of a tag that stays under the phone, which must not cancel its task.
    isPaused: isOpen && (state?.status === 'pending' || state?.status === 'success'),
    onTagCode: (tagCode) => void runScanTask((task) => dispatchTagCode(task, tagCode)),
  });

  function startScan(linkDefaults?: LinkDefaults) {
    void runScanTask((task) => dispatchTappedTag(task, linkDefaults));
  }

  return (
    <ScanSheetContext value={{ startScan, runScanTask }}>
      <UnderlyingContent isCovered={isOpen}>{children}</UnderlyingContent>
      <ModalSheet isOpen={isOpen} onClose={closeSheet}>
        {state && <ScanSheetContent state={state} onClose={closeSheet} />}
      </ModalSheet>
    </ScanSheetContext>
  );
}
