/** Returns the variable's value. Throws if it is unset or empty, and names what needed it. */
export const getRequiredVariable = (
  environment: Record<string, string | undefined>,
  name: string,
  purpose: string,
): string => {
  const value = environment[name];
  if (!value) throw new Error(`${purpose} needs the environment variable ${name}`);
  return value;
};
