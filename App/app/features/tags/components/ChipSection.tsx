import { StyleSheet, View } from 'react-native';

import type { TagIdentity } from '@tapsake/data/tags/schemas';

import { BrandMark } from '@app/components/BrandMark';
import { Footnote } from '@app/components/Footnote';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { StatusChip } from '@app/components/StatusChip';
import { spacing } from '@app/theme/metrics';

interface Props {
  tag: TagIdentity | undefined;
  isContactShared: boolean;
  onScan: () => void;
}

/** The end of the Link Tag form: the scanned chip, and what saving does. */
export function ChipSection({ tag, isContactShared, onScan }: Props) {
  const brandMark = <BrandMark size={30} />;
  const contactText = isContactShared
    ? 'They’ll also see your name and email, as you chose in Privacy.'
    : 'Your contact details stay hidden.';

  return (
    <View style={styles.section}>
      <ListSection>
        {tag ? (
          <ListRow
            title="Chip"
            value={tag.chip.toUpperCase()}
            isValueMonospaced
            leading={brandMark}
            trailing={<StatusChip label="Supported" tone="success" />}
            hasChevron={false}
            onPress={onScan}
          />
        ) : (
          <ListRow title="Scan the tag" titleColor="primary" leading={brandMark} onPress={onScan} />
        )}
      </ListSection>
      <Footnote icon="cellphone-nfc" text="After you save, tap the tag once more." />
      <Footnote
        icon="eye-outline"
        text={`Finders will see this photo, name and note. ${contactText}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
