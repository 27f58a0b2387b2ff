import { type ReactNode, useMemo } from 'react';

import { SessionContext } from '@app/api/SessionProvider';
import { useSession } from '@app/api/useSession';

import { FinderTokenContext } from '../FinderTokenContext';
import { useThreadApi } from '../hooks/useThreadApi';

interface Props {
  finderToken: string | undefined;
  children: ReactNode;
}

/** Makes `useApi` send `finderToken`, if there is one, so that a signed-in finder stays anonymous. */
export function FinderTokenProvider({ finderToken, children }: Props) {
  const sessionValue = useSession();
  const api = useThreadApi(finderToken);
  const value = useMemo(() => ({ ...sessionValue, api }), [sessionValue, api]);
  return (
    <SessionContext value={value}>
      <FinderTokenContext value={finderToken}>{children}</FinderTokenContext>
    </SessionContext>
  );
}
