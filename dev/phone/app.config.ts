import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import rootConfig from "../../app.config";

// This project only serves JavaScript. The development client is built from the root configuration.
const { name, slug, scheme, version, platforms, orientation, userInterfaceStyle, experiments } = rootConfig;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  platforms,
  orientation,
  userInterfaceStyle,
  experiments,
};

export default config;
