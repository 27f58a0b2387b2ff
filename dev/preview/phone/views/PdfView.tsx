import { View } from 'react-native';
import { extractText, getDocumentProxy, renderPageAsImage } from 'unpdf';

import type { PdfViewProps } from '@app/services/NativeViews';

import { useRemoteContent } from './useRemoteContent.ts';

/** Draws each page with PDF.js, because headless Chromium has no PDF viewer. */
export function PdfView({ source, onError, style }: PdfViewProps) {
  const { content: pages, isLoading } = useRemoteContent(source, renderPages, onError);

  return (
    <View style={style} testID={isLoading ? 'loading-view' : 'pdf-view'}>
      <div className="view-content pdf-pages" tabIndex={0}>
        {pages?.map(({ imageUrl, text }, index) => (
          <img key={index} src={imageUrl} alt={text} />
        ))}
      </div>
    </View>
  );
}

async function renderPages(blob: Blob) {
  // Verbosity 0 logs errors only, not the repairs that PDF.js makes to a readable file.
  const pdf = await getDocumentProxy(await blob.bytes(), { verbosity: 0 });
  const { text: pageTexts } = await extractText(pdf);
  return Promise.all(
    pageTexts.map(async (text, index) => ({
      text,
      imageUrl: await renderPageAsImage(pdf, index + 1, { scale: 1.5, toDataURL: true }),
    })),
  );
}
