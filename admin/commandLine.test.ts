import path from "node:path";

import { parseCommandLine } from "./commandLine";

const environment = { INIT_CWD: __dirname };

test("resolves the directory against the caller's working directory", () => {
  expect(parseCommandLine(["example", "--project", "acme"], environment)).toEqual({
    directory: path.join(__dirname, "example"),
    encoding: "utf-8",
    projectId: "acme",
    allowsMassDeactivation: false,
  });
});

test("stays a dry run when npm consumed the --dry-run flag", () => {
  const options = parseCommandLine(["example"], {
    ...environment,
    GCLOUD_PROJECT: "acme",
    npm_config_dry_run: "true",
  });

  expect(options?.projectId).toBeNull();
});

test.each([
  [[], "Expected 1 directory argument, but got 0"],
  [["missing", "--dry-run"], "is not a directory"],
  [["example"], "Name the Firebase project with --project"],
  [["example", "--dry-run", "--encoding", "ansi"], '--encoding "ansi" is unknown'],
  [["example", "--dryrun"], "Unknown option '--dryrun'"],
])("rejects the arguments %j", (args, expectedMessage) => {
  expect(() => parseCommandLine(args, environment)).toThrow(expectedMessage);
});
