import * as ImagePicker from "expo-image-picker";

import { expoPhotoSource } from "./photoSource";

let mockLiveObjectCount = 0;

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

// In this mock a URI is the image's upright size, such as "3000x4000".
jest.mock("expo-image-manipulator", () => {
  const allocate = <Value>(value: Value) => {
    mockLiveObjectCount += 1;
    return { ...value, release: () => (mockLiveObjectCount -= 1) };
  };
  const manipulate = (uri: string) => {
    let [width = 0, height = 0] = uri.split("x").map(Number);
    return allocate({
      resize: (size: { width?: number; height?: number }) => {
        const scale = size.width ? size.width / width : (size.height ?? height) / height;
        [width, height] = [Math.round(width * scale), Math.round(height * scale)];
      },
      renderAsync: async () => {
        const size = `${width}x${height}`;
        const saveAsync = async ({ format, base64 }: { format: string; base64: boolean }) => ({
          uri: `${size}.${format}`,
          base64: base64 ? size : undefined,
        });
        return allocate({ width, height, saveAsync });
      },
    });
  };
  return { SaveFormat: { JPEG: "jpeg" }, ImageManipulator: { manipulate } };
});

const picker = ImagePicker as unknown as Record<keyof typeof ImagePicker, jest.Mock>;

/** The picker reports the sensor's dimensions, whatever the EXIF orientation is. */
const buildResult = (...uris: string[]) => ({
  canceled: false,
  assets: uris.map((uri) => ({ uri, width: 4000, height: 3000 })),
});

beforeEach(() => {
  jest.resetAllMocks();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each([
  ["scales a 4000 × 3000 photo with EXIF orientation 6 to 1200 × 1600", "3000x4000", "1200x1600.jpeg"],
  ["scales a landscape photo to 1600 × 1200", "4000x3000", "1600x1200.jpeg"],
  ["does not enlarge an 800 × 600 photo", "800x600", "800x600.jpeg"],
])("%s", async (_name, uri, expectedUri) => {
  picker.launchCameraAsync.mockResolvedValue(buildResult(uri));

  expect(await expoPhotoSource.takePhoto()).toEqual({ status: "picked", uris: [expectedUri] });
});

test("does not open the camera without permission", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoPhotoSource.takePhoto()).toEqual({ status: "permissionDenied" });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test("reports a cancelled picker", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoSource.pickPhotos(5)).toEqual({ status: "cancelled" });
});

test("returns at most maxCount photos when the picker ignores the limit", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(buildResult("1x1", "2x2", "3x3"));

  expect(await expoPhotoSource.pickPhotos(2)).toEqual({ status: "picked", uris: ["1x1.jpeg", "2x2.jpeg"] });
});

test("releases every native image", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(buildResult("4000x3000", "800x600"));

  await expoPhotoSource.pickPhotos(2);

  expect(mockLiveObjectCount).toBe(0);
});

test.each([
  [buildResult("3000x4000"), ["1200x1600.jpeg"]],
  [{ canceled: true, assets: null }, []],
  [{ code: "ERR_FAILED", message: "The picker failed" }, []],
  [null, []],
])("recovers the pending result %j as %j", async (result, expectedUris) => {
  picker.getPendingResultAsync.mockResolvedValue(result);

  expect(await expoPhotoSource.recoverPendingPhotos()).toEqual(expectedUris);
});

test("creates a downsized data URL", async () => {
  expect(await expoPhotoSource.createDataUrl("1200x1600", 400)).toBe("data:image/jpeg;base64,300x400");
});
