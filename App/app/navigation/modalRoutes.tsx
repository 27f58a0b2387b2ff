import { useRoute } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { createContext, type ReactNode, useContext } from 'react';

const ModalRouteKeysContext = createContext<string[]>([]);

interface StackLayoutProps {
  state: { routes: { key: string }[] };
  descriptors: Record<string, { options: NativeStackNavigationOptions }>;
  children: ReactNode;
}

/** The `layout` of the root stack. It supplies `useIsModalRoute`. */
export function provideModalRoutes({ state, descriptors, children }: StackLayoutProps) {
  const routeKeys = state.routes.map(({ key }) => key);
  const firstModalIndex = routeKeys.findIndex((key) => descriptors[key]?.options.presentation);
  const modalRouteKeys = firstModalIndex === -1 ? [] : routeKeys.slice(firstModalIndex);
  return <ModalRouteKeysContext value={modalRouteKeys}>{children}</ModalRouteKeysContext>;
}

/** The native stack also presents every screen that is pushed above a modal as a modal. */
export function useIsModalRoute(): boolean {
  const { key } = useRoute();
  return useContext(ModalRouteKeysContext).includes(key);
}
