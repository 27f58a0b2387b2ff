import { launchImageLibrary } from 'react-native-image-picker';

import type { LocalFile } from '../../FileService';
import { moveFileToCache } from './fileCache';
import { convertUriToPath } from './fileUri';

const MAX_IMAGE_DIMENSION = 2560;

export async function pickImage(): Promise<LocalFile | null> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: MAX_IMAGE_DIMENSION,
    maxHeight: MAX_IMAGE_DIMENSION,
    // These two convert HEIC, which the server cannot decode, to JPEG.
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  });
  if (response.didCancel) return null;

  const asset = response.assets?.[0];
  if (!asset?.uri) {
    throw new Error('launchImageLibrary returned no image', { cause: response });
  }
  // After converting to JPEG, Android reports the original name and type, such as image/heic.
  const metadata =
    asset.type === 'image/png'
      ? { name: 'Photo.png', mimeType: 'image/png' }
      : { name: 'Photo.jpg', mimeType: 'image/jpeg' };
  return moveFileToCache(convertUriToPath(asset.uri), metadata);
}
