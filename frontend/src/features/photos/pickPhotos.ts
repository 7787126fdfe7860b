import { OperationError, PHOTO_LONG_EDGE_PIXELS } from '@super-delivery/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';

/** Returns the local URIs of the chosen photos, or null when the camera permission is denied. */
export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<string[] | null> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
    return null;
  // The system's photo picker needs no permission.
  const result =
    source === 'camera'
      ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
      : await ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
        });
  return (result.assets ?? []).slice(0, maxCount).map(({ uri }) => uri);
}

/** Converts any picked image to an upright base64 JPEG, reduced and never enlarged to 1280 px. */
export async function convertToJpeg(uri: string): Promise<string> {
  try {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const longEdge = original.width >= original.height ? 'width' : 'height';
    const image =
      original[longEdge] > PHOTO_LONG_EDGE_PIXELS
        ? await context.resize({ [longEdge]: PHOTO_LONG_EDGE_PIXELS }).renderAsync()
        : original;
    const { base64 = '' } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    return base64;
  } catch (error) {
    throw new OperationError('photo_invalid', `cannot decode the picked image: ${String(error)}`);
  }
}
