import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { readLocalFile } from '@/lib/files/read-local-file';

/** The largest size that the server keeps. */
const PHOTO_SIZE_PIXELS = 800;
const JPEG_QUALITY = 0.8;

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
  cameraType: ImagePicker.CameraType.front,
};

export type PhotoSource = 'camera' | 'library';

/** Resolves to the picked image's URI, or to undefined if the user cancels. */
export async function pickPhoto(source: PhotoSource): Promise<string | undefined> {
  const result =
    source === 'camera'
      ? await ImagePicker.launchCameraAsync(PICKER_OPTIONS)
      : await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);
  return result.assets?.[0]?.uri;
}

/** Android may end the app while the picker is open, and then keeps the result for one read. */
export async function readPendingPhoto(): Promise<string | undefined> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? result.assets?.[0]?.uri : undefined;
}

/** Returns the centred square as a small JPEG: browsers have no crop step, and iOS may give HEIC. */
export async function preparePhoto(imageUri: string): Promise<Blob> {
  const context = ImageManipulator.manipulate(imageUri);
  // The picker's own dimensions can be 0, or ignore the EXIF orientation.
  const { width, height } = await context.renderAsync();
  const sideLength = Math.min(width, height);
  const image = await context
    .crop({
      originX: Math.floor((width - sideLength) / 2),
      originY: Math.floor((height - sideLength) / 2),
      width: sideLength,
      height: sideLength,
    })
    .resize({ width: Math.min(sideLength, PHOTO_SIZE_PIXELS) })
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return readLocalFile(uri);
}
