const STEPS = [
  'Charge the battery fully before the first use.',
  'Open the chuck, insert the bit and tighten it by hand.',
  'Choose gear 1 for screws and gear 2 for drilling.',
  'Wear eye protection, and clamp the workpiece.',
  'Remove the battery before cleaning or storing the drill.',
];

const PAGE_CONTENT = [
  '0.87 0.42 0.07 rg 0 485 420 110 re f',
  'BT 1 g /Bold 28 Tf 36 538 Td (Cordless drill) Tj /Regular 15 Tf 0 -26 Td (Quick guide) Tj ET',
  'BT 0.1 g /Bold 17 Tf 36 440 Td (Before you start) Tj /Regular 13 Tf 30 TL',
  ...STEPS.map((step, index) => `T* (${index + 1}. ${step}) Tj`),
  'ET',
].join('\n');

const OBJECTS = [
  '<</Type/Catalog/Pages 2 0 R>>',
  '<</Type/Pages/Kids[3 0 R]/Count 1/MediaBox[0 0 420 595]>>',
  '<</Type/Page/Parent 2 0 R/Contents 4 0 R/Resources<</Font<</Regular 5 0 R/Bold 6 0 R>>>>>>',
  `<</Length ${PAGE_CONTENT.length}>>\nstream\n${PAGE_CONTENT}\nendstream`,
  '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  '<</Type/Font/Subtype/Type1/BaseFont/Helvetica-Bold>>',
];

/** A one-page guide for the drill. It is ASCII, so a string's length is also its byte offset. */
export function buildManualPdf(): Buffer {
  const entryCount = OBJECTS.length + 1;
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  for (const [index, object] of OBJECTS.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<</Size ${entryCount}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer);
}
