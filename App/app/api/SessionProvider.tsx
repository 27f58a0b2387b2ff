import { useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';

import type { User } from '@tapsake/data/account/schemas';
import type { Session } from '@tapsake/data/auth/schemas';

import { useServices } from '@app/services/ServicesContext';

import { type ApiClient, createApiClient } from './createApiClient';

export const SESSION_STORAGE_KEY = 'session.v1';

interface SessionState {
  session: Session | null;
  /** True when a 401, and not the user, ended the latest session. */
  isSessionRevoked: boolean;
}

interface SessionContextValue extends SessionState {
  /** Authorized by `session`, and anonymous while signed out. */
  api: ApiClient;
  /** Signs in, or out with null, on this phone. It makes no request. */
  setSession: (session: Session | null) => void;
  updateStoredUser: (user: User) => void;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

function replaceUser(state: SessionState, user: User): SessionState {
  const { session } = state;
  const isOutdated =
    session?.user.id === user.id && JSON.stringify(session.user) !== JSON.stringify(user);
  return isOutdated ? { ...state, session: { ...session, user } } : state;
}

/** A late 401 for an earlier token does not end the current session. */
function revokeToken(state: SessionState, token: string | null): SessionState {
  return state.session?.token === token ? { session: null, isSessionRevoked: true } : state;
}

export function SessionProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const { storage } = services;
  const queryClient = useQueryClient();
  const [isLoaded, setIsLoaded] = useState(false);
  const [state, setState] = useState<SessionState>({ session: null, isSessionRevoked: false });
  const { session } = state;
  const token = session?.token ?? null;
  const userId = session?.user.id;

  const setSession = useCallback(
    (newSession: Session | null) => setState({ session: newSession, isSessionRevoked: false }),
    [],
  );
  const updateStoredUser = useCallback(
    (user: User) => setState((current) => replaceUser(current, user)),
    [],
  );

  useEffect(() => {
    void storage
      .getItem(SESSION_STORAGE_KEY)
      .then((json) => setSession(json ? (JSON.parse(json) as Session) : null))
      .finally(() => setIsLoaded(true));
  }, [storage, setSession]);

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
        onUnauthenticated: () => setState((current) => revokeToken(current, token)),
      }),
    [services, token],
  );
  const value = useMemo(
    () => ({ ...state, api, setSession, updateStoredUser }),
    [state, api, setSession, updateStoredUser],
  );

  return isLoaded && <SessionContext value={value}>{children}</SessionContext>;
}
