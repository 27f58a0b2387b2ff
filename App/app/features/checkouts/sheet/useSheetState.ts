import { useRef, useState } from 'react';

import type { User } from '@tapsake/data/account/schemas';
import type { Item } from '@tapsake/data/items/schemas';
import type { ScanRequest } from '@tapsake/data/scans/schemas';

import { useOfflineStore } from '@app/features/offline/hooks/useOfflineStore';

import {
  logScan,
  processButtonPress,
  processTagRead,
  processTagUrl,
  refreshItem,
  type SheetContext,
  type SheetResult,
} from './sheetActions';

const REPEAT_READ_INTERVAL_MS = 10_000;

interface SheetTask {
  startTime: number;
  result: Promise<SheetResult>;
}

/** `onLateError` receives the error of a task that ended after the sheet closed or started another. */
export function useSheetState(user: User, onLateError: (item: Item, error: unknown) => void) {
  const store = useOfflineStore();
  const [isOpen, setIsOpen] = useState(false);
  // `result` is null while a task runs. The last content stays rendered during the closing animation.
  const [content, setContent] = useState<{ item: Item; result: SheetResult | null } | null>(null);
  const visibleTaskRef = useRef<SheetTask | null>(null);
  const lastTasksByItemIdRef = useRef(new Map<string, SheetTask>());

  function startTask(
    item: Item,
    runSteps: (context: SheetContext) => Promise<SheetResult>,
  ): SheetTask {
    const task: SheetTask = {
      startTime: Date.now(),
      result: runSteps({ ...store, user, item }).catch((error: unknown) => ({ error })),
    };
    visibleTaskRef.current = task;
    setContent({ item, result: null });
    setIsOpen(true);

    void task.result.then((result) => {
      if (visibleTaskRef.current === task) setContent({ item, result });
      else if (result.error) onLateError(item, result.error);
    });
    return task;
  }

  /** The result of the user's change to the item within REPEAT_READ_INTERVAL_MS, if any. */
  async function findRecentChange(itemId: string): Promise<SheetResult | null> {
    const task = lastTasksByItemIdRef.current.get(itemId);
    if (!task || Date.now() - task.startTime >= REPEAT_READ_INTERVAL_MS) return null;
    const result = await task.result;
    return result.action ? result : null;
  }

  async function openSheet(item: Item, source: 'tag' | 'url', scan?: ScanRequest) {
    const recentChange = await findRecentChange(item.id);
    if (recentChange) {
      startTask(item, (context) =>
        logScan(context, scan).then(() => ({ ...recentChange, isRepeat: true })),
      );
      return;
    }
    const processTag = source === 'tag' ? processTagRead : processTagUrl;
    const task = startTask(item, (context) => processTag(context, scan));
    lastTasksByItemIdRef.current.set(item.id, task);
  }

  function changeHolder(item: Item, isUndo: boolean) {
    const task = startTask(item, (context) => processButtonPress(context, isUndo));
    lastTasksByItemIdRef.current.set(item.id, task);
  }

  function reloadItem(item: Item) {
    startTask(item, (context) => refreshItem(context).then(() => ({})));
  }

  function closeSheet() {
    visibleTaskRef.current = null;
    setIsOpen(false);
  }

  return { isOpen, content, openSheet, changeHolder, reloadItem, closeSheet };
}
