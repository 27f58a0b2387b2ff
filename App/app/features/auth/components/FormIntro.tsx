import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { spacing } from '@app/theme/metrics';

interface Props {
  illustration: ReactNode;
  title: string;
  titleVariant?: 'largeTitle' | 'title';
  message: string;
}

export function FormIntro({ illustration, title, titleVariant = 'title', message }: Props) {
  return (
    <View style={styles.intro}>
      <View aria-hidden style={styles.illustration}>
        {illustration}
      </View>
      <AppText role="heading" variant={titleVariant} isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, width: '100%', maxWidth: 350, alignSelf: 'center' },
  illustration: { alignItems: 'center', marginBottom: spacing.md },
});
