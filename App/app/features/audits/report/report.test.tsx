import { screen } from '@testing-library/react-native';

import { auditSchema } from '@tapsake/data/audits/schemas';

import {
  audit,
  AUDIT_PATH,
  ben,
  drill,
  openAudit,
  org,
  startAuditOffline,
} from '../../../../testing/auditStubs';
import { pressButton, pressDialogButton } from '../../../../testing/interactions';
import { setUpApp } from '../../../../testing/setUpApp';

const app = setUpApp();

const FINISHED_FIELDS = { finishedAt: audit.startedAt, revision: 2 };

async function openPdf(fields) {
  app.api.setResponse('PUT', `${AUDIT_PATH}/pdf`, { schema: auditSchema, body: audit });
  await openAudit(app, { ...FINISHED_FIELDS, ...fields });
  await pressButton('Open PDF');
  await screen.findByTestId('pdf-view');
}

beforeEach(() => app.stubOrgs(org));

test('uploads a new PDF with the revision that it shows', async () => {
  await openPdf();

  expect(app.services.files.uploads).toMatchObject([{ fields: { revision: '2' } }]);
});

test('opens the uploaded PDF without rendering another', async () => {
  await openPdf({ pdfUrl: `${AUDIT_PATH}/pdf/1` });

  expect(app.services.files.downloads).toHaveLength(1);
  expect(app.services.files.renderedPdfs).toEqual([]);
});

test('escapes every text that users wrote', async () => {
  const text = '<script>';
  const line = { ...drill, name: text, serialNumber: text, holderName: text, note: text };

  await openPdf({
    lines: [line],
    orgName: text,
    siteName: text,
    auditors: [{ ...ben, name: text }],
  });

  const [{ html }] = app.services.files.renderedPdfs;
  expect(html).toContain('&lt;script&gt;');
  expect(html).not.toContain(text);
});

test('renders a provisional PDF of an audit that was finished offline', async () => {
  await startAuditOffline(app);
  await pressButton('Finish');
  await pressDialogButton('Finish audit');

  await pressButton('Open PDF');

  await screen.findByTestId('pdf-view');
  expect(app.services.files.renderedPdfs[0].html).toContain('Provisional');
  expect(app.services.files.uploads).toEqual([]);
});
