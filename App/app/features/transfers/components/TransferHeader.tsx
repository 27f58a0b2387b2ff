import { StyleSheet, View } from 'react-native';

import type { Item } from '@tapsake/data/items/schemas';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { AppText } from '@app/components/AppText';
import { Glyph } from '@app/components/Glyph';
import { UserAvatar } from '@app/components/UserAvatar';
import { ItemThumbnail } from '@app/features/items/components/ItemThumbnail';
import { getNameVariant } from '@app/features/items/getNameVariant';
import { spacing } from '@app/theme/metrics';

function TransferParty({ name, caption }: { name: string; caption: string }) {
  return (
    <View style={styles.party}>
      <UserAvatar name={name} size={52} />
      <AppText variant="label" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1}>
        {caption}
      </AppText>
    </View>
  );
}

export function TransferHeader({ item, toEmail }: { item: Item; toEmail: string }) {
  const { displayName } = useCurrentUser();
  return (
    <View style={styles.header}>
      <View aria-hidden style={styles.diagram}>
        <TransferParty name={item.orgName ?? displayName} caption={item.orgName ?? 'You'} />
        <Glyph name="arrow-right" size={18} />
        <ItemThumbnail item={item} size={92} />
        <Glyph name="arrow-right" size={18} />
        <TransferParty name={toEmail} caption="Recipient" />
      </View>
      <AppText role="heading" variant={getNameVariant(item.name)} isCentered>
        Transfer {item.name}?
      </AppText>
      <AppText color="textSecondary" isCentered>
        To <AppText variant="rowTitle">{toEmail}</AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  diagram: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
  // The top padding balances the caption, which centres the avatar on the arrows.
  party: { width: 64, alignItems: 'center', gap: spacing.xs, paddingTop: 22 },
});
