import { getApiOrigin } from './api-origin';

type UrlValue = string | number | boolean;
export type UrlValues = Record<string, UrlValue | readonly UrlValue[] | null | undefined>;

/** Makes a path such as a `photo_url` absolute. Any other URI is returned unchanged. */
export function resolveApiUrl(pathOrUri: string): string {
  return pathOrUri.startsWith('/') ? getApiOrigin() + pathOrUri : pathOrUri;
}

/** Fills the `:name` segments of `pathTemplate`. An array in `query` repeats its parameter. */
export function buildApiUrl(
  pathTemplate: string,
  params: UrlValues = {},
  query: UrlValues = {},
): string {
  const path = pathTemplate.replace(/:(\w+)/g, (_segment, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    for (const item of [value ?? []].flat()) searchParams.append(name, String(item));
  }
  const queryString = searchParams.toString();
  return resolveApiUrl(queryString ? `${path}?${queryString}` : path);
}
