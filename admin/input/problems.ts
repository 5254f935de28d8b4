/** A problem in the input. `row` counts from 1, as a spreadsheet shows it. */
export interface InputProblem {
  fileName: string;
  row?: number;
  column?: string;
  cause: string;
}

/** One pass over an import directory. Readers append to its lists, so a run reports every problem. */
export interface InputContext {
  directory: string;
  encoding: string;
  errors: InputProblem[];
  warnings: InputProblem[];
}

const QUOTED_VALUE_MAX_LENGTH = 60;

export const quoteValue = (value: string): string =>
  JSON.stringify(
    value.length > QUOTED_VALUE_MAX_LENGTH ? `${value.slice(0, QUOTED_VALUE_MAX_LENGTH)}…` : value,
  );

export const formatProblem = ({ fileName, row, column, cause }: InputProblem): string =>
  `${[fileName, row && `row ${row}`, column && `column ${column}`].filter(Boolean).join(", ")}: ${cause}`;

export const getErrorMessage = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
