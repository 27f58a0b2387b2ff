import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { ItemSummary } from '@tapsake/data/items/schemas';
import { readTag, type TagConnection, writeTagUrl } from '@tapsake/ntag';

import { useApi } from '@app/api/useApi';
import { describeScanError } from '@app/features/scans/sheet/describeScanError';
import { useConfirmation } from '@app/hooks/useConfirmation';
import { NfcSessionError } from '@app/services/NfcReader';
import { scanTagsContinuously } from '@app/services/runNfcSession';
import { useServices } from '@app/services/ServicesContext';
import { joinDetails } from '@app/utils/formatText';

import { reserveTag, setItemTag } from '../api';
import {
  isForeignContent,
  OVERWRITE_CONFIRMATION,
  requireWritableTag,
} from '../linking/tagContent';

interface TapResult {
  tone: 'success' | 'danger';
  title: string;
  message?: string;
  isNfcDisabled?: boolean;
}

/** While `isScanning`, each tap reserves, writes and links a tag for the first of `items`. */
export function useBatchLinking(items: ItemSummary[], onTagged: (itemId: string) => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { nfc, haptics, serverUrl } = useServices();
  const requestConfirmation = useConfirmation();
  const isFocused = useIsFocused();
  const [isScanning, setIsScanning] = useState(false);
  const [lastResult, setLastResult] = useState<TapResult | null>(null);
  const erasableUidRef = useRef<string | null>(null);
  const lastTaggedIdRef = useRef<string | null>(null);

  /** `items` holds the item that was just tagged until the next render. */
  const findNextItem = () => items.find(({ id }) => id !== lastTaggedIdRef.current);

  /** The iOS system sheet covers the screen, so its text names the next item. */
  function buildPrompt(result: TapResult | null): string {
    const nextItem = findNextItem();
    const itemLabel = joinDetails(nextItem?.name, nextItem?.assetNumber);
    const lines = [result?.title, itemLabel && `Tap a sticker for ${itemLabel}`];
    return lines.filter(Boolean).join('\n');
  }

  /** Scanning pauses meanwhile, because the iOS system sheet would cover the confirmation. */
  async function confirmOverwrite(uid: string) {
    setIsScanning(false);
    const isConfirmed = await requestConfirmation({
      ...OVERWRITE_CONFIRMATION,
      isDestructive: true,
    });
    if (isConfirmed) erasableUidRef.current = uid;
    setIsScanning(true);
  }

  async function linkTag(connection: TagConnection, item: ItemSummary): Promise<TapResult | null> {
    const reading = await readTag(connection);
    const tag = requireWritableTag(reading);
    const { code, url } = await reserveTag(api, { ...tag, itemId: item.id, isFirstTag: true });
    if (isForeignContent(serverUrl, reading.content) && erasableUidRef.current !== tag.uid) {
      void confirmOverwrite(tag.uid);
      return null;
    }

    await writeTagUrl(connection, url);
    await setItemTag(api, item.id, { ...tag, code });
    lastTaggedIdRef.current = item.id;
    onTagged(item.id);
    haptics.triggerFeedback('success');
    return { tone: 'success', title: `${item.name} is tagged` };
  }

  const handleError = useEffectEvent((error: unknown): TapResult => {
    const { title, message } = describeScanError(error);
    haptics.triggerFeedback('error');
    const isNfcDisabled = error instanceof NfcSessionError && error.code === 'disabled';
    return { tone: 'danger', title, message, isNfcDisabled };
  });

  const handleTag = useEffectEvent(async (connection: TagConnection) => {
    const item = findNextItem();
    const result = item ? await linkTag(connection, item).catch(handleError) : null;
    setLastResult(result);
    if (!findNextItem()) setIsScanning(false);
    void queryClient.invalidateQueries();
    return buildPrompt(result);
  });

  const buildFirstPrompt = useEffectEvent(() => buildPrompt(null));

  useEffect(() => {
    if (!isScanning || !isFocused) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    void scanTagsContinuously(nfc, { prompt: buildFirstPrompt(), signal }, handleTag)
      .catch((error: unknown) => setLastResult(handleError(error)))
      .finally(() => {
        if (!signal.aborted) setIsScanning(false);
      });
    return () => abortController.abort();
  }, [isScanning, isFocused, nfc]);

  function startScanning() {
    setLastResult(null);
    setIsScanning(true);
  }

  return { isScanning, lastResult, startScanning, stopScanning: () => setIsScanning(false) };
}
