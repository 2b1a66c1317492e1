/** One leading slash, then a letter: browsers read `//host` and `/\host` as another origin. */
const INTERNAL_PATH = /^\/[a-z]/;

/** Returns `value` if it is an address inside the app. */
export function parseInternalPath(value: unknown): string | undefined {
  return typeof value === 'string' && INTERNAL_PATH.test(value) ? value : undefined;
}
