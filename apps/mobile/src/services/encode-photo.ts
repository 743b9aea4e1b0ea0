import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PX = 2048;
const JPEG_QUALITY = 0.85;

/** Encodes only the pixels of `sourceUri`, which drops EXIF and GPS tags. Returns a temporary JPEG's URI. */
export async function encodePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_EDGE_PX / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.ceil(original.width * scale) }).renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The native bitmaps would otherwise stay in memory until garbage collection.
  for (const sharedObject of [context, original, resized]) sharedObject.release();
  return uri;
}
