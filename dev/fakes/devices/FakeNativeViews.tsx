import { useEffect, useImperativeHandle } from 'react';
import { Image, View } from 'react-native';

import type {
  CameraStatus,
  CameraViewProps,
  NativeViews,
  RemoteImageViewProps,
} from '@app/services/NativeViews';

import { buildLocalFile } from './FakeFileService.ts';

/**
 * Each view renders a host element that carries its props, so that a test finds it by test id,
 * reads the props and calls the handlers with `fireEvent`.
 */
export class FakeNativeViews implements NativeViews {
  /** The status that `CameraView` reports on mount. */
  cameraStatus: CameraStatus = 'ready';

  CameraView = (props: CameraViewProps) => <FakeCameraView {...props} status={this.cameraStatus} />;
  DatePickerView = createHostView('date-picker-view');
  PdfView = createHostView('pdf-view');
  PinMapView = createHostView('pin-map-view');
  RemoteImageView = (props: RemoteImageViewProps) => (
    <Image testID="remote-image-view" {...props} />
  );
  WebPageView = createHostView('web-page-view');
}

function createHostView(testId: string) {
  return function HostView(props: object) {
    return <View testID={testId} {...props} />;
  };
}

function FakeCameraView({
  ref,
  onStatusChange,
  status,
}: CameraViewProps & { status: CameraStatus }) {
  useImperativeHandle(ref, () => ({
    capturePhoto: () => Promise.resolve(buildLocalFile('capture.jpg', 'image/jpeg')),
  }));
  useEffect(() => {
    onStatusChange(status);
  }, [onStatusChange, status]);

  return <View testID="camera-view" />;
}
