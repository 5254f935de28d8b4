// Collects drizzle-kit's SQL files into scripts.json, because the app cannot read them from disk.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";

const directoryUrl = new URL(".", import.meta.url);
const scripts = readdirSync(directoryUrl)
  .filter((fileName) => fileName.endsWith(".sql"))
  .sort()
  .map((fileName) => readFileSync(new URL(fileName, directoryUrl), "utf8"));

writeFileSync(new URL("scripts.json", directoryUrl), `${JSON.stringify(scripts, null, 2)}\n`);
