import { StyleSheet } from 'react-native';

import { IconTile } from '@app/components/IconTile';
import { useServices } from '@app/services/ServicesContext';
import { useTheme } from '@app/theme/useTheme';

import { useAnonymousApi } from '../hooks/useAnonymousApi';

const SIZE = 44;

/** Unlike ItemThumbnail, it loads the photo without the session token. */
export function PublicItemThumbnail({ thumbnailUrl }: { thumbnailUrl: string | null }) {
  const api = useAnonymousApi();
  const { colors } = useTheme();
  const { RemoteImageView } = useServices().views;

  if (!thumbnailUrl) return <IconTile icon="tag" color="blue" size={SIZE} />;
  return (
    <RemoteImageView
      source={api.buildSource(thumbnailUrl)}
      style={[styles.thumbnail, { backgroundColor: colors.surfaceVariant }]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: SIZE, height: SIZE, borderRadius: 10 },
});
