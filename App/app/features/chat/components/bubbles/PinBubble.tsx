import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { describePinAccuracy } from '@tapsake/data/finder/wording';
import type { Pin } from '@tapsake/data/scans/pin';

import { AppText } from '@app/components/AppText';
import { Glyph } from '@app/components/Glyph';
import { PressableArea } from '@app/components/PressableArea';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useServices } from '@app/services/ServicesContext';
import { spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';
import { joinDetails } from '@app/utils/formatText';

import { bubbleStyles } from './bubbleStyles';

const TITLE = 'Shared location';

export function PinBubble({ pin }: { pin: Pin }) {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { PinMapView } = useServices().views;
  const pins = useMemo(() => [pin], [pin]);
  const accuracy = describePinAccuracy(pin);

  return (
    <PressableArea
      aria-label={joinDetails(TITLE, accuracy)}
      onPress={() => navigation.navigate('PinMap', { title: 'Shared Location', pins })}
      style={[bubbleStyles.bubble, styles.card, { backgroundColor: colors.surface }]}
    >
      <View style={styles.mapContainer}>
        <PinMapView pins={pins} isInteractive={false} style={styles.map} />
      </View>
      <View style={styles.footer}>
        <AppText variant="detail" color="textSecondary" style={styles.text}>
          <AppText variant="detail" style={styles.title}>
            {TITLE}
          </AppText>
          {accuracy && ` · ${accuracy}`}
        </AppText>
        <Glyph name="chevron-right" size={20} color={colors.textDisabled} />
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  card: { width: 248 },
  mapContainer: { pointerEvents: 'none' },
  map: { height: 116 },
  footer: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: 14 },
  text: { flex: 1 },
  title: { fontWeight: '600' },
});
