import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@app/theme/colors';
import { spacing } from '@app/theme/metrics';

import { AppText } from './AppText';
import { SurfaceCard } from './SurfaceCard';

interface Props {
  leading: ReactNode;
  title: string;
  titleTone?: Tone;
  detail: string;
  /** The card's buttons. */
  children?: ReactNode;
}

/** A state that asks for an action, such as a lost item or an incoming transfer. */
export function StatusCard({ leading, title, titleTone, detail, children }: Props) {
  return (
    <SurfaceCard isPadded>
      <View style={styles.summary}>
        {leading}
        <View style={styles.texts}>
          <AppText variant="button" tone={titleTone}>
            {title}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        </View>
      </View>
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
});
