import { ALL_ENDPOINTS } from './all-endpoints';
import { EVENTS_PATH } from './events';

/** Answered by the server, outside the JSON contract. */
const OTHER_SERVER_PATHS = [EVENTS_PATH, '/staff', '/unsubscribe'];

const firstSegments = new Set(
  [...ALL_ENDPOINTS.map(({ path }) => path), ...OTHER_SERVER_PATHS].map(
    (path) => path.split('/')[1],
  ),
);

/** Matches a path with its query. Every other URL belongs to the web app, which shares the origin. */
export const SERVER_URL_PATTERN = new RegExp(`^/(${[...firstSegments].join('|')})([/?]|$)`);

const FILE_URL_PATTERN = /^[^?]*\./;

/** The URLs that neither the server nor the service worker answers with `index.html`. */
export const NON_PAGE_URL_PATTERNS = [SERVER_URL_PATTERN, FILE_URL_PATTERN];
