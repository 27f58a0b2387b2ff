import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { AUDIT_PATH, drill, openAudit, org, scanTags } from '../../../../testing/auditStubs';
import { chooseMenuOption, pressButton } from '../../../../testing/interactions';
import { setUpApp } from '../../../../testing/setUpApp';

const app = setUpApp();
const UNKNOWN_TAG = { tagUid: '04FFEEDDCCBBAA' };

beforeEach(() => {
  app.stubOrgs(org);
  // Events stay in the queue, so that a download cannot replace them with the stub's fixed lines.
  app.api.setResponse('POST', `${AUDIT_PATH}/events`, 'networkError');
});

test('gives present, repeated and unexpected tags different haptics', async () => {
  await openAudit(app);

  await scanTags(app, drill, drill, UNKNOWN_TAG);

  expect(app.services.haptics.triggeredKinds).toEqual(['success', 'impact', 'warning']);
});

test('counts neither a repeated nor an unexpected tag', async () => {
  await openAudit(app);

  await scanTags(app, drill, drill, UNKNOWN_TAG);

  expect(screen.getByText('1 of 3')).toBeVisible();
});

test('confirms a scan with the number of remaining items', async () => {
  await openAudit(app);

  await scanTags(app, drill);

  expect(screen.getByText('Present · 2 to go')).toBeVisible();
});

test('announces each result with the count', async () => {
  await openAudit(app);

  await scanTags(app, drill);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Drill\nPresent\n1 of 3 scanned',
  );
});

test('reopens the reader with the count after the system closes it', async () => {
  await openAudit(app);
  await scanTags(app, drill);

  await act(() => app.services.nfc.endSession('timeout'));

  await waitFor(() => expect(app.services.nfc.openedSessionCount).toBe(2));
  expect(app.services.nfc.prompt).toContain('1 of 3 scanned');
});

test('undoes the last scan', async () => {
  await openAudit(app);
  await scanTags(app, drill);

  await pressButton('Undo');

  expect(await screen.findByText('0 of 3')).toBeVisible();
});

test('does not confirm a scan that could not be stored', async () => {
  await openAudit(app);
  jest.spyOn(app.services.storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));

  await scanTags(app, drill);

  expect(screen.getByText('That scan wasn’t saved')).toBeVisible();
  expect(screen.getByText('0 of 3')).toBeVisible();
});

test('offers the settings while NFC is off', async () => {
  app.services.nfc.setAvailability('disabled');
  await openAudit(app);

  await pressButton('Scan tags');
  await pressButton('Open Settings');

  expect(app.services.nfc.openedSettingsCount).toBe(1);
});

test('labels a line that was marked present manually', async () => {
  await openAudit(app);

  await pressButton(/Ladder.*Missing/);
  await chooseMenuOption('Mark present');

  expect(await screen.findByText(/Marked manually/)).toBeVisible();
});

test('flags a missing line with a note', async () => {
  await openAudit(app);

  await pressButton('Flag Saw');
  await fireEvent.changeText(await screen.findByLabelText('Note'), 'Out for repair');
  await pressButton('Save');

  expect(await screen.findByText('Flagged · Out for repair')).toBeVisible();
  expect(screen.getByLabelText('3 Missing')).toBeVisible();
});
