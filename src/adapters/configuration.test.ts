import { parseConfiguration } from "./configuration";

const buildEnvironment = (overrides = {}) => ({
  EXPO_PUBLIC_FIREBASE_API_KEY: "key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "project",
  EXPO_PUBLIC_FIREBASE_APP_ID: "app",
  EXPO_PUBLIC_FUNCTIONS_REGION: "europe-west2",
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: "pk.token",
  ...overrides,
});

test("maps a complete environment to the configuration", () => {
  expect(parseConfiguration(buildEnvironment())).toEqual({
    firebaseOptions: { apiKey: "key", projectId: "project", appId: "app" },
    functionsRegion: "europe-west2",
    mapboxAccessToken: "pk.token",
  });
});

test("names every missing or blank variable", () => {
  const environment = buildEnvironment({
    EXPO_PUBLIC_FIREBASE_API_KEY: undefined,
    EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: " ",
  });

  expect(() => parseConfiguration(environment)).toThrow(
    "Missing configuration: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN.",
  );
});

test("treats a blank region as the default region", () => {
  const configuration = parseConfiguration(buildEnvironment({ EXPO_PUBLIC_FUNCTIONS_REGION: "" }));

  expect(configuration.functionsRegion).toBeUndefined();
});

test("rejects a secret Mapbox token", () => {
  const environment = buildEnvironment({ EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: "sk.token" });

  expect(() => parseConfiguration(environment)).toThrow("must be a public token");
});
