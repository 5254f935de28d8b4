import { execFileSync } from "node:child_process";

interface NativeFiles {
  ios: { infoPlist: Record<string, unknown> };
  android: { manifest: { manifest: { "uses-permission": { $: Record<string, string> }[] } } };
}

let nativeFiles: NativeFiles;

// Introspection runs the same config plugins as `expo prebuild`, without writing the native projects.
beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    { encoding: "utf8", env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
  );
  nativeFiles = JSON.parse(output)._internal.modResults;
});

test("declares only the iOS usage descriptions that the app needs", () => {
  const keys = Object.keys(nativeFiles.ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

  expect(keys.sort()).toEqual([
    "NSCameraUsageDescription",
    // expo-dev-client adds this key, and a build phase that removes it from release builds.
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("declares only the iOS background modes that background sync needs", () => {
  expect(nativeFiles.ios.infoPlist.UIBackgroundModes).toEqual(["fetch", "processing"]);
});

test("requests only the Android permissions that the app needs", () => {
  const names = nativeFiles.android.manifest.manifest["uses-permission"]
    .filter((permission) => permission.$["tools:node"] !== "remove")
    .map((permission) => permission.$["android:name"]);

  expect(names.sort()).toEqual([
    "android.permission.ACCESS_COARSE_LOCATION",
    "android.permission.ACCESS_FINE_LOCATION",
    "android.permission.CAMERA",
    "android.permission.INTERNET",
    // The image picker needs both storage permissions on older Android versions only.
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.VIBRATE",
    "android.permission.WRITE_EXTERNAL_STORAGE",
  ]);
});
