import { Platform, StyleSheet } from 'react-native';

import type { Pin } from '@tapsake/data/scans/pin';

import { AppButton } from '@app/components/AppButton';
import { BottomBar } from '@app/components/BottomBar';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { useToast } from '@app/hooks/useToast';
import type { ScreenProps } from '@app/navigation/RootStack';
import { useServices } from '@app/services/ServicesContext';

function buildMapsAppUrl({ lat, lng }: Pin): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${lat},${lng}&q=Found%20here`
    : `geo:${lat},${lng}?q=${lat},${lng}(Found%20here)`;
}

export function PinMapScreen({ route }: ScreenProps<'PinMap'>) {
  const { title, pins } = route.params;
  const { links, views } = useServices();
  const showToast = useToast();
  const [newestPin] = pins;

  function openMapsApp(pin: Pin) {
    links
      .openUrl(buildMapsAppUrl(pin))
      .catch(() => showToast({ tone: 'danger', title: 'This phone has no maps app.' }));
  }

  return (
    <ScreenLayout title={title}>
      <views.PinMapView pins={pins} isInteractive style={styles.map} />
      {newestPin && (
        <BottomBar>
          <AppButton
            label="Open in Maps"
            icon="open-in-new"
            onPress={() => openMapsApp(newestPin)}
          />
        </BottomBar>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
