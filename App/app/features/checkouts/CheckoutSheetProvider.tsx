import { type ReactNode, useMemo, useRef } from 'react';

import { useSession } from '@app/api/useSession';

import { CheckoutSheetContext, type CheckoutSheetHandle } from './hooks/useCheckoutSheet';
import { CheckoutSheet } from './sheet/CheckoutSheet';

/** Hosts the app's one Checkout sheet. Its state ends with the session. */
export function CheckoutSheetProvider({ children }: { children: ReactNode }) {
  const user = useSession().session?.user;
  const sheetRef = useRef<CheckoutSheetHandle>(null);
  const handle = useMemo<CheckoutSheetHandle>(
    () => ({ openCheckoutSheet: (...args) => sheetRef.current?.openCheckoutSheet(...args) }),
    [],
  );

  return (
    <CheckoutSheetContext value={handle}>
      {children}
      {user && <CheckoutSheet key={user.id} ref={sheetRef} user={user} />}
    </CheckoutSheetContext>
  );
}
