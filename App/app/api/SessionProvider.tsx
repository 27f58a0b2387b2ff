import { useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';

import type { Session } from '@tapsake/data/auth/schemas';

import { useServices } from '@app/services/ServicesContext';

import { type ApiClient, createApiClient } from './createApiClient';

export const SESSION_STORAGE_KEY = 'session.v1';

interface SessionContextValue {
  session: Session | null;
  /** Authorized by `session`, and anonymous while signed out. */
  api: ApiClient;
  /** Signs in, or out with null, on this phone. It makes no request. */
  setSession: (update: Session | null | ((session: Session | null) => Session | null)) => void;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

export function SessionProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const { storage } = services;
  const queryClient = useQueryClient();
  const [isLoaded, setIsLoaded] = useState(false);
  const [session, setSession] = useState<Session | null>(null);
  const token = session?.token ?? null;
  const userId = session?.user.id;

  useEffect(() => {
    void storage
      .getItem(SESSION_STORAGE_KEY)
      .then((json) => setSession(json ? (JSON.parse(json) as Session) : null))
      .finally(() => setIsLoaded(true));
  }, [storage]);

  useEffect(() => {
    if (!isLoaded) return;
    void (session
      ? storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
      : storage.removeItem(SESSION_STORAGE_KEY));
  }, [isLoaded, session, storage]);

  useEffect(() => {
    if (userId) return () => queryClient.clear();
  }, [userId, queryClient]);

  const api = useMemo(
    () =>
      createApiClient({
        services,
        token,
        // A late 401 for an earlier token must not end the current session.
        onUnauthenticated: () =>
          setSession((current) => (current?.token === token ? null : current)),
      }),
    [services, token],
  );
  const value = useMemo(() => ({ session, api, setSession }), [session, api]);

  return isLoaded && <SessionContext value={value}>{children}</SessionContext>;
}
