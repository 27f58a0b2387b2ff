import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, SvgXml } from 'react-native-svg';

import { BrandMark } from '@app/components/BrandMark';
import { lightColors } from '@app/theme/colors';
import { radii } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

const SIZE = 200;
const PULSE_DURATION_MS = 900;

const PHONE_SVG = `<svg viewBox="-70 -77 140 154" width="116" height="128"><g transform="rotate(-32)">
<rect x="-32" y="-58" width="64" height="120" rx="15" fill="#26262B" stroke="#66666B" stroke-width="1.5"/>
<rect x="-27" y="-53" width="54" height="110" rx="10.5" fill="#FFF"/>
<circle cy="-46" r="2.4" fill="#26262B"/><circle cy="-10" r="16" fill="#E6EEFD"/>
<g fill="#1D5FDB"><circle cx="-7.5" cy="-10" r="2.4"/><circle cy="-10" r="2.4"/><circle cx="7.5" cy="-10" r="2.4"/></g>
<path d="M-15 20h30M-9 31h18" stroke="#D8D8DC" stroke-width="5" stroke-linecap="round"/>
</g></svg>`;

/** Reanimated skips the pulse under the system's Reduce Motion setting. */
function PulsingRings() {
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withRepeat(withTiming(0.88, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
      <Svg width={SIZE} height={SIZE} viewBox="-108 -108 216 216" fill={colors.scanAccent}>
        <Circle r={108} fillOpacity={0.16} />
        <Circle r={84} fillOpacity={0.24} />
        <Circle r={61} fillOpacity={0.36} />
      </Svg>
    </Animated.View>
  );
}

/** A tag inside pulsing rings: with a phone while it waits for a tap, and otherwise a spinner. */
export function ReaderGraphic({ isWaitingForTag }: { isWaitingForTag: boolean }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.circle, styles.graphic]}>
      <PulsingRings />
      <View style={[styles.circle, styles.tag, { backgroundColor: colors.scanAccent }]}>
        {isWaitingForTag ? (
          <BrandMark size={46} background="none" />
        ) : (
          <ActivityIndicator size="large" color={colors.onScanAccent} />
        )}
      </View>
      {isWaitingForTag && <SvgXml xml={PHONE_SVG} style={styles.phone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  graphic: { width: SIZE, height: SIZE, alignSelf: 'center' },
  tag: { width: 80, height: 80, borderWidth: 4, borderColor: lightColors.surface },
  phone: { position: 'absolute', left: 108, top: 70 },
});
