const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.tsx?$/;

/** Returns the development and test files among a source map's `sources`. */
export function findDevelopmentSources(sources: readonly string[]): string[] {
  // The pattern would match nothing if Metro changed how it writes paths.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`Unrecognized source paths: ${ENTRY_SOURCE} is not among the sources`);
  }
  return sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
}
