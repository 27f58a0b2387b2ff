import { generatePDF } from 'react-native-html-to-pdf';

import type { FileService } from '../../FileService';
import { moveFileToCache } from './fileCache';

const PAPER_SIZES_IN_POINTS = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export const renderPdf: FileService['renderPdf'] = async ({ html, fileName, paperSize }) => {
  const { filePath } = await generatePDF({
    html,
    ...PAPER_SIZES_IN_POINTS[paperSize],
    // Unlike Android, iOS defaults to a 10-point margin, a grey page and no CSS backgrounds.
    padding: 0,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
  return moveFileToCache(filePath, { name: fileName, mimeType: 'application/pdf' });
};
