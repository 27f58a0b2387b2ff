import { DELETED_USER_NAME } from '@tapsake/data/fields';
import { describePinAccuracy } from '@tapsake/data/finder/wording';
import type { Scan } from '@tapsake/data/scans/schemas';

import { useSession } from '@app/api/useSession';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { formatDayAndTime } from '@app/utils/formatDates';
import { capitalizeFirstLetter, joinDetails } from '@app/utils/formatText';

import { listScanPins } from '../listScanPins';

export function ScanRow({ scan }: { scan: Scan }) {
  const navigation = useAppNavigation();
  const { session } = useSession();
  const time = capitalizeFirstLetter(formatDayAndTime(scan.scannedAt));
  const [pin] = listScanPins([scan]);

  if (pin) {
    return (
      <ListRow
        title="Finder shared a location"
        detail={joinDetails(time, describePinAccuracy(pin))}
        leading={<IconTile icon="map-marker" color="red" />}
        onPress={() => navigation.navigate('PinMap', { title: time, pins: [pin] })}
      />
    );
  }
  if (scan.anonymous) {
    return (
      <ListRow
        title="Scanned by a finder"
        detail={time}
        leading={<IconTile icon="account-search" color="orange" />}
      />
    );
  }

  const name = scan.byUserId === session?.user.id ? 'you' : (scan.byUserName ?? DELETED_USER_NAME);
  return (
    <ListRow
      title={`Scanned by ${name}`}
      detail={time}
      leading={<IconTile icon="cellphone" color="slate" />}
    />
  );
}
