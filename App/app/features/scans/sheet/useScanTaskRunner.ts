import { useEffect, useRef, useState } from 'react';

import { useUpgradeScreen } from '@app/features/billing/hooks/useUpgradeScreen';
import { useServices } from '@app/services/ServicesContext';

import type { ScanSheetState } from './ScanSheetState';
import { isScanCancellation, ScanTask } from './ScanTask';

const SUCCESS_DURATION_MS = 1_200;

/**
 * Runs `steps` in the scan sheet. An error is shown there, and its button runs `steps` again.
 * Resolves to null if the user closes the sheet or declines an upgrade.
 */
export type RunScanTask = <Result>(
  steps: (task: ScanTask) => Promise<Result>,
) => Promise<Result | null>;

export function useScanTaskRunner() {
  const services = useServices();
  const showUpgradeScreen = useUpgradeScreen();
  const [isOpen, setIsOpen] = useState(false);
  // The last state stays rendered while the sheet slides away.
  const [state, setState] = useState<ScanSheetState | null>(null);
  const taskRef = useRef<ScanTask | null>(null);
  const closeTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(
    () => () => {
      taskRef.current?.cancel();
      taskRef.current = null;
      clearTimeout(closeTimerRef.current);
    },
    [],
  );

  function closeSheet() {
    taskRef.current?.cancel();
    setIsOpen(false);
  }

  const runScanTask: RunScanTask = async (steps) => {
    taskRef.current?.cancel();
    clearTimeout(closeTimerRef.current);
    const task = new ScanTask(services, {
      onStateChange(nextState) {
        setState(nextState);
        setIsOpen(true);
      },
      onPlanLimit(reason) {
        setIsOpen(false);
        return showUpgradeScreen(reason);
      },
    });
    taskRef.current = task;

    try {
      return await task.retryOnError(() => steps(task));
    } catch (error) {
      if (isScanCancellation(error)) return null;
      throw error;
    } finally {
      if (taskRef.current === task) {
        if (task.hasSucceeded) closeTimerRef.current = setTimeout(closeSheet, SUCCESS_DURATION_MS);
        else closeSheet();
      }
    }
  };

  return { isOpen, state, closeSheet, runScanTask };
}
