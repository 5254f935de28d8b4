import { ImageManipulator, SaveFormat, type ImageResult } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { PHOTO_MAX_EDGE_PX } from "@/src/domain/media";
import type { PhotoPickResult, PhotoSource } from "@/src/types/device";

const JPEG_QUALITY = 0.7;

/** The manipulator compresses the photo, so the picker must not do it too. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"], quality: 1 };

const saveScaledJpeg = async (uri: string, maxEdgePx: number, base64: boolean): Promise<ImageResult> => {
  const context = ImageManipulator.manipulate(uri);
  // The picker's dimensions can precede the EXIF rotation. A rendered image is already upright.
  const original = await context.renderAsync();
  let image = original;
  try {
    if (Math.max(original.width, original.height) > maxEdgePx) {
      context.resize(original.width >= original.height ? { width: maxEdgePx } : { height: maxEdgePx });
      image = await context.renderAsync();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
  } finally {
    new Set([image, original, context]).forEach((nativeObject) => nativeObject.release());
  }
};

/** Runs one photo at a time, because a decoded 12-megapixel photo takes 48 MB. */
const compressAssets = async (assets: ImagePicker.ImagePickerAsset[]): Promise<string[]> => {
  const uris: string[] = [];
  for (const asset of assets) uris.push((await saveScaledJpeg(asset.uri, PHOTO_MAX_EDGE_PX, false)).uri);
  return uris;
};

const toPickResult = async (
  result: ImagePicker.ImagePickerResult,
  maxCount: number,
): Promise<PhotoPickResult> =>
  result.canceled
    ? { status: "cancelled" }
    : // Android's fallback picker ignores `selectionLimit`.
      { status: "picked", uris: await compressAssets(result.assets.slice(0, maxCount)) };

export const expoPhotoSource: PhotoSource = {
  takePhoto: async () => {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return { status: "permissionDenied" };
    return toPickResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS), 1);
  },
  // The system's photo picker needs no permission.
  pickPhotos: async (maxCount) => {
    const options = { ...PICKER_OPTIONS, allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
    return toPickResult(await ImagePicker.launchImageLibraryAsync(options), maxCount);
  },
  recoverPendingPhotos: async () => {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? compressAssets(result.assets ?? []) : [];
  },
  createDataUrl: async (uri, maxEdgePx) =>
    `data:image/jpeg;base64,${(await saveScaledJpeg(uri, maxEdgePx, true)).base64}`,
};
