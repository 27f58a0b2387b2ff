import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Mapbox from '@rnmapbox/maps';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  VisionCamera,
} from 'react-native-vision-camera';
import { WebView } from 'react-native-webview';

import { createPinMapView } from './createPinMapView';
import { MapboxPinMapView } from './MapboxPinMapView';
import { NativeCameraView } from './NativeCameraView';
import { NativeDatePickerView } from './NativeDatePickerView';
import { NativePdfView } from './NativePdfView';
import { NativeWebPageView } from './NativeWebPageView';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(async (token) => token),
  setTelemetryEnabled: jest.fn(),
  StyleURL: {},
  MapView: jest.fn(({ children }) => children),
  Camera: jest.fn(),
  CircleLayer: jest.fn(),
  MarkerView: jest.fn(),
  ShapeSource: jest.fn(),
}));
jest.mock('react-native-pdf', () => jest.fn());
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  VisionCamera: { createDeviceFactory: jest.fn() },
  useCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
  usePhotoOutput: jest.fn(),
}));
jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));

function getLastProps(mockComponent) {
  return mockComponent.mock.lastCall[0];
}

afterEach(() => jest.clearAllMocks());

describe('camera', () => {
  async function renderCamera({ hasPermission = true, hasCamera = true } = {}) {
    const device = hasCamera ? { id: 'back' } : undefined;
    const requestPermission = async () => hasPermission;
    useCameraPermission.mockReturnValue({ hasPermission, requestPermission });
    useCameraDevice.mockReturnValue(device);
    VisionCamera.createDeviceFactory.mockResolvedValue({ getDefaultCamera: () => device });
    const onStatusChange = jest.fn();
    await render(<NativeCameraView ref={null} onStatusChange={onStatusChange} />);
    return onStatusChange;
  }

  test('reports ready once the session has started', async () => {
    const onStatusChange = await renderCamera();

    await act(() => getLastProps(Camera).onStarted());

    expect(onStatusChange.mock.calls).toEqual([['starting'], ['ready']]);
  });

  test('reports a denied permission', async () => {
    const onStatusChange = await renderCamera({ hasPermission: false });

    expect(onStatusChange).toHaveBeenLastCalledWith('denied');
  });

  test('reports unavailable without a back camera', async () => {
    const onStatusChange = await renderCamera({ hasCamera: false });

    expect(onStatusChange).toHaveBeenLastCalledWith('unavailable');
  });
});

describe('date picker', () => {
  const mockPicker = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });

  async function renderDatePicker() {
    const callbacks = { onChange: jest.fn(), onDismiss: jest.fn() };
    await render(<NativeDatePickerView value="2027-03-01" {...callbacks} />);
    return callbacks;
  }

  test('opens on the calendar date in local time', async () => {
    await renderDatePicker();

    expect(getLastProps(mockPicker).value).toEqual(new Date(2027, 2, 1));
  });

  test('reports the local calendar date of a selection', async () => {
    const { onChange } = await renderDatePicker();

    getLastProps(mockPicker).onValueChange({}, new Date(2027, 2, 9, 23, 59));

    expect(onChange).toHaveBeenCalledWith('2027-03-09');
  });

  test('closes after a selection only on Android', async () => {
    const { onDismiss } = await renderDatePicker();

    getLastProps(mockPicker).onValueChange({}, new Date(2027, 2, 9));

    expect(onDismiss).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
  });
});

describe('map', () => {
  const pins = [
    { lat: 51.5, lng: -0.12, accuracyM: 10 },
    { lat: 48.85, lng: 2.35, accuracyM: null },
  ];

  test('shows the newest coordinates instead of calling Mapbox without a token', async () => {
    const PinMapView = createPinMapView('');

    await render(<PinMapView pins={pins} isInteractive={false} />);

    expect(screen.getByText('51.50000° N, 0.12000° W')).toBeOnTheScreen();
    expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
  });

  test('does not start Mapbox before a map renders', () => {
    createPinMapView('pk.test');

    expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
  });

  test('disables telemetry for the first map', async () => {
    const PinMapView = createPinMapView('pk.test');

    await render(<PinMapView pins={pins} isInteractive />);

    expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  test('fits every pin, with the longitude first', async () => {
    await render(<MapboxPinMapView pins={pins} isInteractive />);

    expect(getLastProps(Mapbox.Camera).bounds).toEqual({
      ne: [expect.closeTo(2.35), expect.closeTo(51.5)],
      sw: [expect.closeTo(-0.12), expect.closeTo(48.85)],
    });
  });

  test('fits the pins again when the style has loaded', async () => {
    const setCamera = jest.fn();
    await render(<MapboxPinMapView pins={pins} isInteractive />);
    const { ref, bounds } = getLastProps(Mapbox.Camera);
    ref.current = { setCamera };

    getLastProps(Mapbox.MapView).onDidFinishLoadingStyle();

    expect(setCamera).toHaveBeenCalledWith(expect.objectContaining({ bounds }));
  });
});

describe('web page', () => {
  test('cancels a navigation that shouldLoadUrl rejects', async () => {
    const shouldLoadUrl = (url) => !url.endsWith('/return');
    await render(<NativeWebPageView url="https://paypal.example" shouldLoadUrl={shouldLoadUrl} />);

    const request = { url: 'https://tapsake.example/return' };
    const isAllowed = getLastProps(WebView).onShouldStartLoadWithRequest(request);

    expect(isAllowed).toBe(false);
  });

  test('reports a server error page', async () => {
    const onError = jest.fn();
    await render(<NativeWebPageView url="https://paypal.example" onError={onError} />);

    getLastProps(WebView).onHttpError({ nativeEvent: { statusCode: 503 } });

    expect(onError).toHaveBeenCalled();
  });
});

test('the PDF viewer validates TLS certificates', async () => {
  await render(<NativePdfView source={{ uri: 'https://tapsake.example/a.pdf' }} />);

  expect(getLastProps(Pdf).trustAllCerts).toBe(false);
});
