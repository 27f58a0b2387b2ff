import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';

import type { UpgradeReason } from '../upgradeReason';

/** Returns `showUpgradeScreen`, which resolves when that screen has closed. */
export function useUpgradeScreen() {
  const container = useContext(NavigationContainerRefContext);
  if (!container) throw new Error('useUpgradeScreen was called outside a NavigationContainer');

  return function showUpgradeScreen(reason: UpgradeReason): Promise<void> {
    container.navigate('Upgrade', { reason });
    return new Promise((resolve) => {
      const unsubscribe = container.addListener('state', () => {
        if (container.getRootState()?.routes.some(({ name }) => name === 'Upgrade')) return;
        unsubscribe();
        resolve();
      });
    });
  };
}
