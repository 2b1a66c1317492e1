export const STAFF_ROOT = '/staff';

export const PATHS = {
  assets: `${STAFF_ROOT}/assets`,
  events: `${STAFF_ROOT}/events`,
  enrollment: `${STAFF_ROOT}/enroll`,
  signIn: `${STAFF_ROOT}/sign-in`,
  signInCodes: `${STAFF_ROOT}/sign-in/codes`,
  signOut: `${STAFF_ROOT}/sign-out`,
  inbox: `${STAFF_ROOT}/inbox`,
  reports: `${STAFF_ROOT}/reports`,
  verifications: `${STAFF_ROOT}/verifications`,
  users: `${STAFF_ROOT}/users`,
  overview: `${STAFF_ROOT}/overview`,
  xpRules: `${STAFF_ROOT}/xp-rules`,
  audit: `${STAFF_ROOT}/audit`,
};

/** Leaves out the parameters that are undefined. */
export function buildUrl(path: string, query: Record<string, string | number | undefined>): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) parameters.set(name, String(value));
  }
  return parameters.size > 0 ? `${path}?${parameters.toString()}` : path;
}
