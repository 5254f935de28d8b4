import { type CommandOptions, parseCommandLine, USAGE } from "./commandLine";
import { formatProblem, getErrorMessage, type InputProblem } from "./input/problems";
import { type CompanyInput, readCompanyDirectory } from "./input/readCompanyDirectory";
import type { ImportDependencies } from "./server/types";

const EXIT_CODES = { success: 0, failure: 1, usage: 2 };
const PROGRESS_INTERVAL_MS = 2000;

const printProblems = (severity: "error" | "warning", problems: InputProblem[]): void => {
  for (const problem of problems) console.error(`${severity}: ${formatProblem(problem)}`);
};

const printRefusal = (errors: InputProblem[]): void => {
  printProblems("error", errors);
  console.error(`${errors.length} ${errors.length === 1 ? "error" : "errors"}. Nothing was written.`);
};

const createProgressReporter = (): ImportDependencies["reportProgress"] => {
  let lastReportAt = Date.now();
  return (step, completedCount, totalCount) => {
    if (Date.now() - lastReportAt < PROGRESS_INTERVAL_MS) return;
    lastReportAt = Date.now();
    console.error(`${step}: ${completedCount} of ${totalCount}`);
  };
};

const importInput = async (
  input: CompanyInput,
  projectId: string,
  options: CommandOptions,
): Promise<number> => {
  // Loaded here, so that a dry run does not load firebase-admin.
  const { createFirebaseDependencies } = await import("./server/firebaseDependencies");
  const { applyImport } = await import("./server/applyImport");
  const dependencies: ImportDependencies = {
    ...createFirebaseDependencies(projectId),
    reportProgress: createProgressReporter(),
    reportPasswordLink: (email, link) => console.log(`Password link for ${email}: ${link}`),
  };

  console.error(`Importing company ${input.records.company.id} into project ${projectId}`);
  const { summary, errors } = await applyImport(dependencies, input, options);
  if (summary) {
    console.table(summary);
    printProblems("error", errors);
  } else {
    printRefusal(errors);
  }
  return errors.length > 0 ? EXIT_CODES.failure : EXIT_CODES.success;
};

const runCommand = async (): Promise<number> => {
  let options: CommandOptions | null;
  try {
    options = parseCommandLine(process.argv.slice(2), process.env);
  } catch (error) {
    console.error(`error: ${getErrorMessage(error)}\n\n${USAGE}`);
    return EXIT_CODES.usage;
  }
  if (!options) {
    console.log(USAGE);
    return EXIT_CODES.success;
  }

  const { input, errors, warnings } = readCompanyDirectory(options.directory, options);
  printProblems("warning", warnings);
  if (!input) {
    printRefusal(errors);
    return EXIT_CODES.failure;
  }
  if (options.projectId !== null) return importInput(input, options.projectId, options);
  console.log(JSON.stringify(input.records, null, 2));
  return EXIT_CODES.success;
};

runCommand().then(
  (exitCode) => {
    process.exitCode = exitCode;
  },
  (error: unknown) => {
    console.error(`error: ${getErrorMessage(error)}\nThe import stopped. It is safe to run it again.`);
    process.exitCode = EXIT_CODES.failure;
  },
);
