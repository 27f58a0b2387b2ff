import { useState } from 'react';

import { useApi } from '@app/api/useApi';
import { IconTile } from '@app/components/IconTile';
import { useServices } from '@app/services/ServicesContext';
import { useTheme } from '@app/theme/useTheme';

import { getCategoryStyle } from '../categoryStyles';

interface Props {
  item: { category: string; thumbnailUrl: string | null };
  size?: number;
}

/** The item's photo, or its category's glyph when there is no photo or it fails to load. */
export function ItemThumbnail({ item: { category, thumbnailUrl }, size = 44 }: Props) {
  const api = useApi();
  const { colors } = useTheme();
  const { RemoteImageView } = useServices().views;
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  if (!thumbnailUrl || thumbnailUrl === failedUrl)
    return <IconTile {...getCategoryStyle(category)} size={size} />;
  return (
    <RemoteImageView
      source={api.buildSource(thumbnailUrl)}
      onError={() => setFailedUrl(thumbnailUrl)}
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.23,
        backgroundColor: colors.surfaceVariant,
      }}
    />
  );
}
