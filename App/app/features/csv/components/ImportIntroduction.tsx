import { StyleSheet, View } from 'react-native';

import { formatByteCount, MAX_CSV_BYTES, MAX_CSV_ROWS } from '@tapsake/data/limits';

import { AppText } from '@app/components/AppText';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { spacing } from '@app/theme/metrics';
import { formatInteger } from '@app/utils/formatCounts';

import { SpreadsheetIllustration } from './SpreadsheetIllustration';

export function ImportIntroduction() {
  return (
    <>
      <View style={styles.heading}>
        <View aria-hidden style={styles.illustration}>
          <SpreadsheetIllustration />
        </View>
        <AppText role="heading" variant="title" isCentered>
          Bring your list
        </AppText>
        <AppText color="textSecondary" isCentered>
          Use a CSV file from Excel, Google Sheets, Snipe-IT, Shelf, Homebox or Inventory.
        </AppText>
      </View>
      <ListSection
        leadingWidth={30}
        footer={`One item a row, up to ${formatInteger(MAX_CSV_ROWS)} rows and ${formatByteCount(MAX_CSV_BYTES)}. Importing a file again creates no duplicates.`}
      >
        <ListRow
          leading={<IconTile icon="table-large" color="green" />}
          title="Match columns"
          detail="We match the ones we recognize"
        />
        <ListRow
          leading={<IconTile icon="eye" color="blue" />}
          title="Check the preview"
          detail="Nothing changes until you confirm"
        />
        <ListRow
          leading={<IconTile icon="tag-plus" color="pink" />}
          title="Tag items"
          detail="One tap for each sticker"
        />
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm },
  illustration: { marginBottom: spacing.sm },
});
