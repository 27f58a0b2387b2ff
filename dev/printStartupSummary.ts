import { SEED_LOGINS, SEED_PASSWORD } from './seed/logins.ts';

export function printStartupSummary(urlsByLabel: Record<string, string>): void {
  const formatRow = (label: string, value: string) => `  ${label.padEnd(26)}${value}`;
  const lines = [
    '',
    'Tapsake is running. Press Ctrl+C to stop.',
    ...Object.entries(urlsByLabel).map(([label, url]) => formatRow(label, url)),
    '',
    `Test logins (password: ${SEED_PASSWORD})`,
    ...Object.values(SEED_LOGINS).map(({ email, description }) => formatRow(email, description)),
    '',
    'Your changes are kept. To get the sample data back, drop the database and start again.',
    '',
  ];
  console.log(lines.join('\n'));
}
