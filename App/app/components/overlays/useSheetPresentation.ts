import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

/** `dismissed` follows a swipe or a press on the backdrop, and lasts until `isOpen` is false. */
type SheetPhase = 'closed' | 'opening' | 'open' | 'closing' | 'dismissed';

/**
 * Makes a BottomSheetModal follow `isOpen`, and returns its event handlers. The modal drops a
 * `dismiss()` while it mounts and a `present()` while it closes, so each waits for the other.
 */
export function useSheetPresentation(
  sheetRef: RefObject<{ present: () => void; dismiss: () => void } | null>,
  isOpen: boolean,
  onClose: () => void,
) {
  const [phase, setPhase] = useState<SheetPhase>('closed');
  if (isOpen && phase === 'closed') setPhase('opening');
  if (!isOpen && phase === 'open') setPhase('closing');
  if (!isOpen && phase === 'dismissed') setPhase('closed');

  const reportDismissal = useEffectEvent(onClose);
  useEffect(() => {
    if (phase === 'opening') {
      Keyboard.dismiss();
      sheetRef.current?.present();
    }
    if (phase === 'closing') sheetRef.current?.dismiss();
    if (phase === 'dismissed') reportDismissal();
  }, [phase, sheetRef]);

  // An animation calls the handlers of the render that started it, so they cannot read `phase`.
  return {
    onChange: (snapIndex: number) =>
      setPhase((current) => (current === 'opening' && snapIndex >= 0 ? 'open' : current)),
    onDismiss: () => setPhase((current) => (current === 'closing' ? 'closed' : 'dismissed')),
  };
}
