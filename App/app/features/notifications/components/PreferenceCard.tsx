import { StyleSheet, View } from 'react-native';

import { NOTIFICATION_CATEGORY_NAMES } from '@tapsake/data/notifications/categoryNames';
import type {
  NotificationChannel,
  NotificationPreference,
} from '@tapsake/data/notifications/schemas';

import { AppText } from '@app/components/AppText';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ToggleSwitch } from '@app/components/ToggleSwitch';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { usePreferenceMutation } from '../hooks/usePreferenceMutation';

const CHANNEL_NAMES = { push: 'Push', email: 'Email' };

const CATEGORY_ROWS = {
  lost: { icon: 'alert-circle', color: 'red', detail: 'When someone scans a lost item' },
  lending: {
    icon: 'calendar-clock',
    color: 'orange',
    detail: 'The day before, then daily if overdue',
  },
  transfer: {
    icon: 'swap-horizontal',
    color: 'indigo',
    detail: 'New, accepted and declined requests',
  },
  chat: { icon: 'message-text', color: 'green', detail: 'From finders, borrowers and support' },
} as const;

interface ChannelSwitchProps {
  preference: NotificationPreference;
  channel: NotificationChannel;
}

function ChannelSwitch({ preference, channel }: ChannelSwitchProps) {
  const mutation = usePreferenceMutation(preference.category, channel);
  return (
    <View style={styles.channel}>
      <AppText aria-hidden maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {CHANNEL_NAMES[channel]}
      </AppText>
      <ToggleSwitch
        label={`${NOTIFICATION_CATEGORY_NAMES[preference.category]}: ${CHANNEL_NAMES[channel]}`}
        isOn={mutation.isPending ? mutation.variables : preference[channel]}
        onChange={mutation.mutate}
      />
    </View>
  );
}

export function PreferenceCard({ preference }: { preference: NotificationPreference }) {
  const { colors } = useTheme();
  const { icon, color, detail } = CATEGORY_ROWS[preference.category];
  return (
    <ListSection>
      <ListRow
        leading={<IconTile icon={icon} color={color} size={44} />}
        title={NOTIFICATION_CATEGORY_NAMES[preference.category]}
        detail={detail}
      />
      <View style={styles.channels}>
        <ChannelSwitch preference={preference} channel="push" />
        <View style={[styles.divider, { backgroundColor: colors.separator }]} />
        <ChannelSwitch preference={preference} channel="email" />
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  channels: { flexDirection: 'row', minHeight: 54 },
  channel: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  divider: { width: StyleSheet.hairlineWidth, marginVertical: spacing.md },
});
