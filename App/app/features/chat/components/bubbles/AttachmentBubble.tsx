import { useContext } from 'react';

import type { Attachment } from '@tapsake/data/chat/schemas';

import { useApi } from '@app/api/useApi';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { FinderTokenContext } from '../../FinderTokenContext';
import { PdfBubble } from './PdfBubble';
import { PhotoBubble } from './PhotoBubble';

interface Props {
  attachment: Attachment;
  isOutgoing: boolean;
}

/** A stored photo or PDF, which opens in its viewer. */
export function AttachmentBubble({ attachment, isOutgoing }: Props) {
  const api = useApi();
  const navigation = useAppNavigation();
  const finderToken = useContext(FinderTokenContext);
  const { url, name, width, height } = attachment;
  const viewerParams = { path: url, fileName: name, finderToken };

  return width && height ? (
    <PhotoBubble
      source={api.buildSource(url)}
      aspectRatio={width / height}
      onPress={() => navigation.navigate('PhotoViewer', viewerParams)}
    />
  ) : (
    <PdfBubble
      file={attachment}
      isOutgoing={isOutgoing}
      onPress={() => navigation.navigate('PdfViewer', viewerParams)}
    />
  );
}
