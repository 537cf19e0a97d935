const ENTRY_PATH = "/apps/mobile/index.ts";
const FORBIDDEN_PATH_PATTERNS = [
  /^\/(dev|test|e2e|bench|scripts)\//,
  /^\/(apps|packages)\/.*\.test\.tsx?$/,
  /\/node_modules\/(@candleday\/dev|react-dom|react-native-web)\//,
];

/** `sourcePaths` come from a bundle's source map, and start with "/" at the repository root. */
export function listSourceProblems(sourcePaths: string[]): string[] {
  const problems = sourcePaths
    .filter((path) => FORBIDDEN_PATH_PATTERNS.some((pattern) => pattern.test(path)))
    .map((path) => `${path} must not be in a production bundle`);
  // If Metro changed its path format, the patterns above would pass without matching anything.
  if (!sourcePaths.includes(ENTRY_PATH)) problems.push(`${ENTRY_PATH} is not in the source map`);
  return problems;
}
