const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**", "benchmarks/**"];

const PLATFORM_PACKAGES = {
  regex: "^(react|expo|@expo|@react|@rnmapbox|firebase)",
  message: "This directory is shared with the server, so it imports no React, Expo or Firebase package.",
};

/** Limits the directories that `files` can import. Every directory can import domain, types and utils. */
const restrictImports = (files, allowedDirectories, extraPatterns = []) => {
  const directories = ["src/domain", "src/types", "src/utils", ...allowedDirectories];
  const directoryPattern = {
    regex: `^@/(?!(${directories.join("|")})(/|$))`,
    message: `Imports point one way. This file can import from: ${directories.join(", ")}.`,
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [directoryPattern, ...extraPatterns] }] },
  };
};

const SYNC_LAYERS = ["src/sync", "src/database", "src/stores"];
const SERVICE_LAYERS = ["src/services", "src/exports", "src/locales", ...SYNC_LAYERS];
const COMPONENT_LAYERS = ["src/components", "src/theme", "src/locales", "assets"];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/lib", "**/.expo", ".local", "android", "ios", "coverage", "test-results"]),
  expoConfig,
  {
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // These rules parse every imported module, and tsc already reports the same errors.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  restrictImports(["src/domain/**"], [], [PLATFORM_PACKAGES]),
  restrictImports(["src/types/**"], []),
  restrictImports(["src/utils/**", "src/locales/**"], ["src/locales"]),
  restrictImports(["src/theme/**"], ["src/theme", "assets"]),
  restrictImports(["src/database/**"], ["src/database"]),
  restrictImports(["src/stores/**"], ["src/stores", "src/sync/account"]),
  restrictImports(["src/sync/**"], SYNC_LAYERS),
  restrictImports(["src/services/**"], SERVICE_LAYERS),
  restrictImports(["src/exports/**"], [...SERVICE_LAYERS, "src/theme"]),
  restrictImports(["src/components/**"], [...COMPONENT_LAYERS, "src/hooks"]),
  restrictImports(["src/adapters/**"], [...COMPONENT_LAYERS, "src/adapters"]),
  restrictImports(["app/**", "src/hooks/**"], ["app", "src/hooks", ...SERVICE_LAYERS, ...COMPONENT_LAYERS]),
  restrictImports(["functions/**"], ["functions", "src/locales"]),
  restrictImports(["admin/**"], ["admin", "functions", "src/locales"]),
  restrictImports(["index.ts"], ["app", "src/adapters"]),
]);
