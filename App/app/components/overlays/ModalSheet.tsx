import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { CardColorContext } from '../SurfaceCard';
import { useSheetPresentation } from './useSheetPresentation';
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
  const { onChange, onDismiss } = useSheetPresentation(sheetRef, isOpen, onClose);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      onChange={onChange}
      onDismiss={onDismiss}
      backdropComponent={SheetBackdrop}
      containerComponent={WindowOverlay}
      backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
      handleIndicatorStyle={{ backgroundColor: colors.separator }}
    >
      <BottomSheetScrollView
        onAccessibilityEscape={onClose}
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
