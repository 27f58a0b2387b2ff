import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

interface Props {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  onDismiss?: () => void;
  children: ReactNode;
}

/**
 * The real modal never closes in Jest, which has no layout pass, and the library's mock is always
 * open. `fireEvent(screen.getByTestId('bottom-sheet'), 'accessibilityEscape')` swipes this one down.
 */
export function FakeBottomSheetModal({ ref, onDismiss, children }: Props) {
  const [isPresented, setIsPresented] = useState(false);

  function dismiss() {
    setIsPresented(false);
    if (isPresented) onDismiss?.();
  }
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss }));

  if (!isPresented) return null;
  return (
    <View testID="bottom-sheet" onAccessibilityEscape={dismiss}>
      {children}
    </View>
  );
}
