import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { BrandMark } from '@app/components/BrandMark';
import { spacing } from '@app/theme/metrics';

import appConfig from '../../../../app.json';

export function AppVersion() {
  return (
    <View style={styles.container}>
      <BrandMark size={20} />
      <AppText variant="detail" color="textSecondary">
        Tapsake {appConfig.version}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
