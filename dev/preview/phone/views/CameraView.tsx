import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { LocalFile } from '@app/services/FileService';
import type { CameraViewProps } from '@app/services/NativeViews';

import sceneUrl from '../../../seed/pictures/keys.svg';
import { loadDeviceSettings } from '../../state/deviceSettings.ts';
import { cacheFile } from '../services/browserFiles.ts';

const PHOTO_SIZE = 1200;

/** A camera that always points at the sample keys. */
export function CameraView({ ref, onStatusChange, style }: CameraViewProps) {
  const { camera } = loadDeviceSettings();

  useImperativeHandle(ref, () => ({ capturePhoto }));
  useEffect(() => {
    onStatusChange(camera === 'granted' ? 'ready' : camera);
  }, [camera, onStatusChange]);

  return (
    <View style={style}>
      {camera === 'granted' && <img className="view-content" src={sceneUrl} alt="Viewfinder" />}
    </View>
  );
}

async function capturePhoto(): Promise<LocalFile> {
  const scene = new Image();
  scene.src = sceneUrl;
  await scene.decode();
  const canvas = new OffscreenCanvas(PHOTO_SIZE, PHOTO_SIZE);
  canvas.getContext('2d')?.drawImage(scene, 0, 0, PHOTO_SIZE, PHOTO_SIZE);
  return cacheFile(await canvas.convertToBlob({ type: 'image/jpeg' }), 'photo.jpg');
}
