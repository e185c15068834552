import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// The server reads signs at this size, so more pixels would only slow the upload.
const MAX_SIDE_PIXELS = 2000;
const JPEG_QUALITY = 0.85;

/** Returns the URI of a temporary, upright JPEG without metadata. Never enlarges the photo. */
export async function resizePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    const fullSizeImage = image;
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
    image = await context.renderAsync();
    fullSizeImage.release();
  }
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return result.uri;
}
