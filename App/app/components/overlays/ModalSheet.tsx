import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@app/hooks/useBackButton';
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
      accessibilityHint="Closes this sheet"
    />
  );
}

// Screen readers announce the library's background and handle as adjustable, but neither adjusts.
function SheetBackground({ style, pointerEvents }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return (
    <View style={[style, styles.background, { backgroundColor: colors.surface, pointerEvents }]} />
  );
}

function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.separator }]} />;
}

/** A bottom sheet as tall as its content. It renders at the root, outside the screen's contexts. */
export function ModalSheet({ isOpen, onClose, children }: Props) {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const { onChange, onDismiss } = useSheetPresentation(sheetRef, isOpen, onClose);

  useBackButton(isOpen, () => {
    onClose();
    return true;
  });

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      onChange={onChange}
      onDismiss={onDismiss}
      backdropComponent={SheetBackdrop}
      containerComponent={WindowOverlay}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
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
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.pill,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
