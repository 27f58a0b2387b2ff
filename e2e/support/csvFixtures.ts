import type { Phone } from './Phone.ts';

const TOOL_NAMES = ['Hammer drill', 'Laser level', 'Mitre saw', 'Pipe threader', 'Site radio'];

/** A header and `rowCount` tools in one van. */
export function buildToolLines(rowCount: number): string[] {
  const rows = Array.from({ length: rowCount }, (_, index) =>
    [
      TOOL_NAMES[index % TOOL_NAMES.length],
      'Tool',
      'Van 7',
      `T-${1001 + index}`,
      '2025-03-14',
      'Key in the office',
    ].join(','),
  );
  return ['Asset Name,Type,Location,Asset Tag,Purchased,Notes', ...rows];
}

export async function openCsvScreen(phone: Phone, title: 'Import' | 'Export'): Promise<void> {
  await phone.openTab('Organization');
  await phone.getButton(new RegExp(`^${title}`)).click();
}

export function pickCsvFile(phone: Phone, lines: string[]): Promise<void> {
  return phone.pickFile(phone.getButton('Choose a CSV file'), {
    name: 'Tool list 2027.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}
