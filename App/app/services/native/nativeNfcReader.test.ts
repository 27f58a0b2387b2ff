import { Platform } from 'react-native';
import NfcManager, { NfcError } from 'react-native-nfc-manager';

import { runNfcSession, scanTagsContinuously } from '../runNfcSession';
import { nativeNfcReader } from './nativeNfcReader';

jest.mock('react-native-nfc-manager', () => ({
  __esModule: true,
  default: {},
  NfcAdapter: {
    FLAG_READER_NFC_A: 1,
    FLAG_READER_NFC_B: 2,
    FLAG_READER_NFC_F: 4,
    FLAG_READER_NFC_V: 8,
  },
  NfcError: {
    SystemBusy: class extends Error {},
    Timeout: class extends Error {},
    Unexpected: class extends Error {},
    UserCancel: class extends Error {},
  },
  NfcEvents: { SessionClosed: 'NfcManagerSessionClosed' },
  NfcTech: { Ndef: 'Ndef', NfcA: 'NfcA', NfcB: 'NfcB', NfcF: 'NfcF', NfcV: 'NfcV' },
}));

const FIRST_UID = '04A1B2C3D4E5F6';
const SECOND_UID = '04010203040506';
const options = { prompt: 'Hold near the tag', signal: new AbortController().signal };

function runSession(task, overrides = {}) {
  return runNfcSession(nativeNfcReader, { ...options, ...overrides }, task);
}

const waitForTag = (session) => session.waitForTag();
const reconnectFirstTag = async (session) => (await session.waitForTag()).reconnect();

beforeEach(() => {
  jest.useFakeTimers();
  const mockAsync = (result) => jest.fn().mockResolvedValue(result);
  Object.assign(NfcManager, {
    cancelTechnologyRequest: mockAsync(),
    close: mockAsync(),
    connect: mockAsync(),
    getTag: mockAsync({ id: FIRST_UID }),
    invalidateSessionWithErrorIOS: mockAsync(),
    isEnabled: mockAsync(true),
    isSupported: mockAsync(true),
    nfcAHandler: { transceive: mockAsync([0x0a]) },
    registerTagEvent: mockAsync(),
    requestTechnology: mockAsync('NfcA'),
    restartTechnologyRequestIOS: mockAsync('mifare'),
    setAlertMessageIOS: mockAsync(),
    setEventListener: jest.fn(),
    start: mockAsync(),
    unregisterTagEvent: mockAsync(),
  });
});

afterEach(async () => {
  await jest.runOnlyPendingTimersAsync();
  jest.useRealTimers();
});

test.each([
  ['unsupported', 'isSupported'],
  ['disabled', 'isEnabled'],
])('opens no session when NFC is %s', async (code, method) => {
  NfcManager[method].mockResolvedValue(false);

  await expect(runSession(waitForTag)).rejects.toMatchObject({ code });

  expect(NfcManager.start).not.toHaveBeenCalled();
});

test('prefers NfcA, the only technology that carries NTAG commands', async () => {
  await runSession(async (session) => (await session.waitForTag()).transceive([0x60]));

  expect(NfcManager.requestTechnology.mock.calls[0][0][0]).toBe('NfcA');
  expect(NfcManager.nfcAHandler.transceive).toHaveBeenCalledWith([0x60]);
});

test.each([
  ['cancelled', new NfcError.UserCancel()],
  ['timeout', new NfcError.Timeout()],
  ['failed', new Error('RadioDisabled')],
])('maps a library error to the code %s', async (code, error) => {
  NfcManager.requestTechnology.mockRejectedValue(error);

  await expect(runSession(waitForTag)).rejects.toMatchObject({ code });
});

test.each([
  ['accepts the same tag', FIRST_UID, true],
  ['rejects a different tag', SECOND_UID, false],
])('a reconnection %s', async (_title, id, expectedIsConnected) => {
  NfcManager.getTag.mockResolvedValueOnce({ id: FIRST_UID }).mockResolvedValueOnce({ id });

  await expect(runSession(reconnectFirstTag)).resolves.toBe(expectedIsConnected);
});

if (Platform.OS === 'android') {
  test('registers reader mode for every tag family', async () => {
    await runSession(waitForTag);

    expect(NfcManager.registerTagEvent).toHaveBeenCalledWith({
      isReaderModeEnabled: true,
      readerModeFlags: 0x0f,
    });
  });

  test('registers the next session only after the delayed release of the last', async () => {
    await runSession(waitForTag);

    await Promise.all([runSession(waitForTag), jest.advanceTimersByTimeAsync(1000)]);

    const [unregisterOrder] = NfcManager.unregisterTagEvent.mock.invocationCallOrder;
    expect(NfcManager.registerTagEvent.mock.invocationCallOrder[1]).toBeGreaterThan(
      unregisterOrder,
    );
  });

  test('reports a failed reconnection as false', async () => {
    NfcManager.connect.mockRejectedValue(new Error('unsupported tag api'));

    await expect(runSession(reconnectFirstTag)).resolves.toBe(false);
  });
}

if (Platform.OS === 'ios') {
  test('retries the first request while the reader is busy', async () => {
    NfcManager.requestTechnology.mockRejectedValueOnce(new NfcError.SystemBusy());

    const tagPromise = runSession(waitForTag);
    await jest.runAllTimersAsync();

    await expect(tagPromise).resolves.toMatchObject({ uid: FIRST_UID });
  });

  test('does not retry after the scan is cancelled', async () => {
    const abortController = new AbortController();
    NfcManager.requestTechnology.mockRejectedValue(new NfcError.SystemBusy());
    runSession(waitForTag, { signal: abortController.signal }).catch(() => undefined);
    await jest.advanceTimersByTimeAsync(500);

    abortController.abort();
    await jest.runAllTimersAsync();

    expect(NfcManager.requestTechnology).toHaveBeenCalledTimes(1);
  });

  test('fails a continuous scan whose sessions never start', async () => {
    NfcManager.requestTechnology.mockRejectedValue(new NfcError.Unexpected());

    const errorPromise = scanTagsContinuously(nativeNfcReader, options).catch((error) => error);
    await jest.runAllTimersAsync();

    expect(await errorPromise).toMatchObject({ code: 'failed' });
  });

  test('shows the error of a failed task in the system sheet', async () => {
    const task = () => Promise.reject(new Error('GET_VERSION returned a NAK'));

    await expect(runSession(task, { describeError: () => 'Unsupported tag' })).rejects.toThrow();

    expect(NfcManager.invalidateSessionWithErrorIOS).toHaveBeenCalledWith('Unsupported tag');
  });

  test('stops waiting for a reconnection when the tag is not detected again', async () => {
    NfcManager.restartTechnologyRequestIOS.mockReturnValue(new Promise(() => undefined));

    const reconnection = runSession(reconnectFirstTag);
    await jest.advanceTimersByTimeAsync(1000);

    expect(await reconnection).toBe(false);
  });

  test('accepts a tag that returns right after its reconnection timed out', async () => {
    NfcManager.restartTechnologyRequestIOS
      .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1500)))
      .mockRejectedValue(new NfcError.Timeout());

    const tagPromise = runSession((session) => reconnectFirstTag(session).then(session.waitForTag));
    await jest.advanceTimersByTimeAsync(1500);

    await expect(tagPromise).resolves.toMatchObject({ uid: FIRST_UID });
  });

  test('skips a tag that stays in the field after its tap', async () => {
    for (const id of [FIRST_UID, FIRST_UID, SECOND_UID])
      NfcManager.getTag.mockResolvedValueOnce({ id });

    const secondTag = await runSession((session) => session.waitForTag().then(session.waitForTag));

    expect(secondTag.uid).toBe(SECOND_UID);
  });

  test('reopens a continuous scan that times out while a tag is being handled', async () => {
    NfcManager.requestTechnology
      .mockResolvedValueOnce('mifare')
      .mockRejectedValueOnce(new NfcError.UserCancel());

    await scanTagsContinuously(nativeNfcReader, options, async () => {
      const [, emitSessionClosed] = NfcManager.setEventListener.mock.lastCall;
      emitSessionClosed(new NfcError.Timeout());
      return '1 of 5 scanned';
    });

    expect(NfcManager.requestTechnology.mock.lastCall[1]).toEqual({
      alertMessage: '1 of 5 scanned',
    });
  });
}
