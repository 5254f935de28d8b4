import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import rootConfig from "../../app.config";

const { name, slug, version, userInterfaceStyle, experiments } = rootConfig;

const config: ExpoConfig = {
  name,
  slug,
  version,
  userInterfaceStyle,
  experiments,
  platforms: ["web"],
  web: { bundler: "metro", output: "single", favicon: "../../assets/icon.png" },
};

export default config;
