import { StyleSheet, View } from 'react-native';

import type { Pin } from '@tapsake/data/scans/pin';

import { PressableArea } from '@app/components/PressableArea';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useServices } from '@app/services/ServicesContext';

export function ScanMapPreview({ pins }: { pins: Pin[] }) {
  const navigation = useAppNavigation();
  const { PinMapView } = useServices().views;
  return (
    <PressableArea
      aria-label="Open map of scan locations"
      onPress={() => navigation.navigate('PinMap', { title: 'Scan Locations', pins })}
    >
      <View style={styles.mapContainer}>
        <PinMapView pins={pins} isInteractive={false} style={styles.map} />
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  mapContainer: { pointerEvents: 'none' },
  map: { height: 140 },
});
