import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Item } from '@tapsake/data/items/schemas';

import { hasErrorCode } from '@app/api/ApiError';
import { Footnote } from '@app/components/Footnote';
import { HeaderButton } from '@app/components/header/HeaderButton';
import { NoticeCard } from '@app/components/NoticeCard';
import { EquipmentRecordCard } from '@app/features/equipment/components/EquipmentRecordCard';
import { recountLoanDays } from '@app/features/offline/cache/recountLoanDays';
import { useCachedItem } from '@app/features/offline/hooks/useCachedItem';
import { usePendingPayloads } from '@app/features/offline/hooks/usePendingPayloads';
import { useIsOnline } from '@app/hooks/useIsOnline';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';

import { applyHolderChanges, holderChangeKind } from '../holderChanges';
import { describeSheet } from './describeSheet';
import type { SheetResult } from './sheetActions';
import { SheetButtons, type SheetCallbacks } from './SheetButtons';
import { SheetHeader } from './SheetHeader';

/** In a shorter window the buttons precede the equipment record, so that they need no scrolling. */
const FULL_SHEET_HEIGHT = 800;

interface Props extends SheetCallbacks {
  item: Item;
  result: SheetResult | null;
  userId: string;
}

export function CheckoutSheetContent({ item: resolvedItem, result, userId, ...callbacks }: Props) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { height, fontScale } = useWindowDimensions();
  const itemId = resolvedItem.id;
  const cachedItem = useCachedItem(itemId);
  const holderChanges = usePendingPayloads(holderChangeKind);
  const item = applyHolderChanges(
    cachedItem ? recountLoanDays(cachedItem) : resolvedItem,
    holderChanges,
  );
  const description = describeSheet(item, userId, result);
  const isQueued = result !== null && holderChanges.some((change) => change.itemId === itemId);
  const isShortWindow = height < FULL_SHEET_HEIGHT * fontScale;
  const buttons = <SheetButtons itemId={itemId} button={description.button} {...callbacks} />;

  function openItemDetail() {
    callbacks.onClose();
    navigation.navigate('ItemDetail', { itemId });
  }

  return (
    <>
      <View>
        <SheetHeader item={item} description={description} />
        {!hasErrorCode(result?.error, 'NOT_FOUND') && (
          <View style={styles.detailsButton}>
            <HeaderButton label="Details" onPress={openItemDetail} />
          </View>
        )}
      </View>
      {(isQueued || !isOnline) && (
        <Footnote
          icon="cloud-off-outline"
          text={
            isQueued
              ? 'Saved on this phone, waiting to send'
              : 'Offline, so this may be out of date'
          }
          isCentered
        />
      )}
      {description.notice && <NoticeCard {...description.notice} />}
      {isShortWindow && buttons}
      {cachedItem && (
        <EquipmentRecordCard
          itemId={itemId}
          record={cachedItem.equipmentRecord}
          isWarningInline={description.notice !== undefined}
          onNavigate={callbacks.onClose}
        />
      )}
      {!isShortWindow && buttons}
    </>
  );
}

const styles = StyleSheet.create({
  detailsButton: { position: 'absolute', top: -spacing.sm, right: -spacing.xs },
});
