import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';

interface Props {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  onChange: (snapIndex: number) => void;
  onDismiss: () => void;
  children: ReactNode;
}

/** The real modal never closes in Jest, which has no layout pass, and the library's mock is always open. */
export function FakeBottomSheetModal({ ref, onChange, onDismiss, children }: Props) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present() {
      setIsPresented(true);
      onChange(0);
    },
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));

  return isPresented && children;
}
