import { context } from "esbuild";

import functionsManifest from "@/functions/package.json";

import { ROOT_DIRECTORY } from "./processes";
import type { Supervisor } from "./supervisor";

/** Bundles dev/functions and rebuilds it on each change, which makes the emulator reload it. */
export const watchFunctionsBundle = async (supervisor: Supervisor): Promise<void> => {
  const bundler = await context({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ["dev/functions/index.ts"],
    outfile: "dev/functions/lib/index.js",
    bundle: true,
    platform: "node",
    target: "node20",
    external: Object.keys(functionsManifest.dependencies),
    // The CLI's discovery process inherits no variables, and firebase-admin would probe the metadata address.
    banner: { js: 'process.env.METADATA_SERVER_DETECTION = "none";' },
  });
  supervisor.addCleanup(() => bundler.dispose());
  await bundler.rebuild();
  await bundler.watch();
};
