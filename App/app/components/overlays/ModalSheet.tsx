import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { CardColorContext } from '../SurfaceCard';
import { WindowOverlay } from './WindowOverlay';

interface Props {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
    />
  );
}

/** A bottom sheet as tall as its content. It renders at the root, outside the screen's contexts. */
export function ModalSheet({ isOpen, onClose, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.present();
    } else if (isPresentedRef.current) {
      sheetRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, [isOpen]);

  // The library drops a dismiss() that precedes its first layout, and opens the sheet anyway.
  function repeatDroppedDismissal(snapIndex: number) {
    if (snapIndex >= 0 && !isPresentedRef.current) sheetRef.current?.dismiss();
  }

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      onChange={repeatDroppedDismissal}
      onDismiss={handleDismiss}
      backdropComponent={SheetBackdrop}
      containerComponent={WindowOverlay}
      backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
      handleIndicatorStyle={{ backgroundColor: colors.separator }}
    >
      <BottomSheetScrollView
        contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.lg }}
      >
        <CardColorContext value="sheetCard">{children}</CardColorContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
