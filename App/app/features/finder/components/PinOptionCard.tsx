import { StyleSheet, View } from 'react-native';

import { describePinState, type PinState } from '@tapsake/data/finder/wording';

import { AppButton } from '@app/components/AppButton';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { NoticeCard } from '@app/components/NoticeCard';
import { SurfaceCard } from '@app/components/SurfaceCard';
import { ToggleSwitch } from '@app/components/ToggleSwitch';
import { useServices } from '@app/services/ServicesContext';
import { spacing } from '@app/theme/metrics';

const LABEL = 'Share my location';

interface Props {
  state: PinState | undefined;
  onChange: (isOn: boolean) => void;
}

export function PinOptionCard({ state, onChange }: Props) {
  const { links } = useServices();
  const isOn = state?.status === 'locating' || state?.status === 'granted';

  function openSettings() {
    // The notice would be outdated once the user allows access there.
    onChange(false);
    void links.openSettings();
  }

  return (
    <SurfaceCard>
      <ListRow
        title={LABEL}
        detail="One pin, sent with this message"
        leading={<IconTile icon="map-marker" color="red" />}
        trailing={<ToggleSwitch label={LABEL} isOn={isOn} onChange={onChange} />}
      />
      {state && (
        <View style={styles.result}>
          <NoticeCard {...describePinState(state)} />
          {state.status === 'denied' && (
            <AppButton label="Open Settings" variant="tonal" isCompact onPress={openSettings} />
          )}
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
