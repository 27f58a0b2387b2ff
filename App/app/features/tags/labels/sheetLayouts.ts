/** Two columns of labels, centred on the page as on the named label stock. */
export const SHEET_LAYOUTS = {
  a4: {
    paperName: 'A4',
    stockName: 'Avery L7162',
    labelsPerPage: 16,
    labelWidthMm: 99.1,
    columnGapMm: 2.5,
    topMarginMm: 12.9,
  },
  letter: {
    paperName: 'Letter',
    stockName: 'Avery 5162',
    labelsPerPage: 14,
    labelWidthMm: 101.6,
    columnGapMm: 4.8,
    topMarginMm: 21.1,
  },
};

export type PaperSize = keyof typeof SHEET_LAYOUTS;
