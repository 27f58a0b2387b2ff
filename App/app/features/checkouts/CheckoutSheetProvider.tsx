import { type ReactNode, useMemo, useRef, useState } from 'react';

import { useSession } from '@app/api/useSession';
import { UnderlyingContent } from '@app/components/overlays/UnderlyingContent';

import { CheckoutSheetContext, type CheckoutSheetHandle } from './hooks/useCheckoutSheet';
import { CheckoutSheet } from './sheet/CheckoutSheet';

/** Hosts the app's one Checkout sheet. Its state ends with the session. */
export function CheckoutSheetProvider({ children }: { children: ReactNode }) {
  const user = useSession().session?.user;
  const sheetRef = useRef<CheckoutSheetHandle>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const handle = useMemo<CheckoutSheetHandle>(
    () => ({ openCheckoutSheet: (...args) => sheetRef.current?.openCheckoutSheet(...args) }),
    [],
  );

  return (
    <CheckoutSheetContext value={handle}>
      <UnderlyingContent isCovered={isSheetOpen}>{children}</UnderlyingContent>
      {user && (
        <CheckoutSheet key={user.id} ref={sheetRef} user={user} onOpenChange={setIsSheetOpen} />
      )}
    </CheckoutSheetContext>
  );
}
