import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraStatus, CameraViewProps } from '../../NativeViews';
import { moveFileToCache } from '../files/fileCache';

export function NativeCameraView({ ref, onStatusChange, style }: CameraViewProps) {
  const { hasPermission, requestPermission } = useCameraPermission();
  const [isPermissionResolved, setIsPermissionResolved] = useState(false);
  const [sessionStatus, setSessionStatus] = useState<CameraStatus>('starting');
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({
    // The default on iOS is HEIC, which the server cannot decode.
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });
  const status = isPermissionResolved && !hasPermission ? 'denied' : sessionStatus;

  useEffect(() => {
    void requestPermission().finally(() => setIsPermissionResolved(true));
  }, [requestPermission]);

  // `device` is undefined both while the cameras are being listed and when there is none.
  useEffect(() => {
    VisionCamera.createDeviceFactory().then(
      (factory) => {
        if (!factory.getDefaultCamera('back')) setSessionStatus('unavailable');
      },
      () => setSessionStatus('unavailable'),
    );
  }, []);

  useEffect(() => {
    onStatusChange(status);
  }, [onStatusChange, status]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return moveFileToCache(filePath, { name: 'Photo.jpg', mimeType: 'image/jpeg' });
    },
  }));

  if (!hasPermission || !device) return <View style={style} />;
  return (
    <Camera
      isActive
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      // Android's default SurfaceView ignores rounded corners and the modal's fade.
      implementationMode="compatible"
      device={device}
      outputs={[photoOutput]}
      onStarted={() => setSessionStatus('ready')}
      onError={() => setSessionStatus('unavailable')}
      style={style}
    />
  );
}
