import { useQueryClient } from '@tanstack/react-query';
import { v4 as generateUuid } from 'uuid';

import { readTag, type TagReading } from '@tapsake/ntag';

import { hasErrorCode } from '@app/api/ApiError';
import { useSession } from '@app/api/useSession';
import { useCheckoutSheet } from '@app/features/checkouts/hooks/useCheckoutSheet';
import { getItemQueryKey } from '@app/features/items/itemQueryData';
import { validateTag } from '@app/features/tags/linking/linkSteps';
import { offerRepair } from '@app/features/tags/linking/repairSteps';
import { findTagCode } from '@app/features/tags/linking/tagContent';
import { useIsOnline } from '@app/hooks/useIsOnline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useServices } from '@app/services/ServicesContext';

import { SCAN_ANOTHER_ACTION } from '../sheet/describeScanError';
import { ScanError } from '../sheet/ScanError';
import type { ScanDialog } from '../sheet/ScanSheetState';
import { READY_PROMPT, type ScanTask } from '../sheet/ScanTask';
import { type ResolvedItemScan, useResolveScan } from './useResolveScan';
import type { LinkDefaults } from './useScanSheet';

const LOOKUP_TITLE = 'Looking up this tag';
/** A URL that resolves sooner opens its screen without showing the sheet. */
const LOOKUP_PROGRESS_DELAY_MS = 500;

const UNLINKED_DIALOG: ScanDialog = {
  status: 'warning',
  title: 'This tag isn’t linked',
  message: 'It belongs to no item. You can link it to one of yours.',
  action: { label: 'Link this tag' },
};
const SIGNED_OUT_UNLINKED_DIALOG: ScanDialog = {
  ...UNLINKED_DIALOG,
  message: 'To link it to something of yours, sign in or create an account.',
  action: SCAN_ANOTHER_ACTION,
};

/** The scan tasks that lead from a tag to Item Detail, Link Tag, Finder view or Checkout. */
export function useTagDispatch() {
  const { session, api } = useSession();
  const { serverUrl } = useServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const resolveScan = useResolveScan();
  const { openCheckoutSheet } = useCheckoutSheet();

  function openItem({ item, unsentScan }: ResolvedItemScan, source: 'tag' | 'url') {
    if (item.orgId) {
      openCheckoutSheet(item, source, unsentScan);
      return;
    }
    queryClient.setQueryData(getItemQueryKey(item.id), item);
    void queryClient.invalidateQueries();
    navigation.navigate('ItemDetail', { itemId: item.id });
  }

  async function openLinkForm(task: ScanTask, reading: TagReading, defaults: LinkDefaults) {
    try {
      const tag = await validateTag({ task, api, serverUrl }, reading, { orgId: defaults.orgId });
      task.throwIfCancelled();
      navigation.navigate('LinkTag', { ...defaults, tag });
    } catch (error) {
      if (!defaults.orgId || !hasErrorCode(error, 'FORBIDDEN')) throw error;
      // A Member cannot link into the organization on screen, but can link a personal item.
      await openLinkForm(task, reading, {});
    }
  }

  async function dispatchTappedTag(task: ScanTask, linkDefaults: LinkDefaults = {}) {
    const reading = await task.requestTap(READY_PROMPT, readTag);
    const tagCode = findTagCode(serverUrl, reading.content);
    const scanId = generateUuid();
    if (!session) {
      if (!tagCode) throw new ScanError(SIGNED_OUT_UNLINKED_DIALOG);
      navigation.navigate('FinderView', { tagCode, scanId });
      return;
    }

    task.showProgress(LOOKUP_TITLE);
    const result = await resolveScan({ id: scanId, tagUid: reading.uid, tagCode });
    task.throwIfCancelled();
    if (result.outcome === 'item') {
      const canRepair = isOnline && reading.isWritable && tagCode !== result.item.tagCode;
      if (canRepair) await offerRepair({ task, api, serverUrl }, result.item);
      openItem(result, 'tag');
    } else if (result.outcome === 'finder' && tagCode) {
      navigation.navigate('FinderView', { tagCode, scanId });
    } else {
      await openLinkForm(task, reading, linkDefaults);
    }
  }

  async function dispatchTagCode(task: ScanTask, tagCode: string) {
    const scanId = generateUuid();
    if (!session) {
      navigation.navigate('FinderView', { tagCode, scanId });
      return;
    }

    const timer = setTimeout(() => task.showProgress(LOOKUP_TITLE), LOOKUP_PROGRESS_DELAY_MS);
    const result = await resolveScan({ id: scanId, tagCode }).finally(() => clearTimeout(timer));
    task.throwIfCancelled();
    if (result.outcome === 'item') {
      openItem(result, 'url');
    } else if (result.outcome === 'finder') {
      navigation.navigate('FinderView', { tagCode, scanId });
    } else {
      await task.showDialog(UNLINKED_DIALOG);
      navigation.navigate('LinkTag', {});
    }
  }

  return { dispatchTappedTag, dispatchTagCode };
}
