import type { DeviceDescription } from '@onhand/core/contract/security';
import { PRODUCT_NAME } from '@onhand/core/product';
import Bowser from 'bowser';

const MAX_USER_AGENT_LENGTH = 300;
const MAX_CLIENT_NAME_LENGTH = 40;

/** The phone app sends the User-Agent of the system's HTTP library, which Bowser does not know. */
const APP_USER_AGENTS = [
  { pattern: /^okhttp\//, systemName: 'Android' },
  { pattern: / CFNetwork\//, systemName: 'iOS' },
];

export function describeDevice(userAgent: string | undefined): DeviceDescription | undefined {
  if (!userAgent) return undefined;
  const app = APP_USER_AGENTS.find(({ pattern }) => pattern.test(userAgent));
  if (app) return { client_name: PRODUCT_NAME, system_name: app.systemName, is_mobile: true };

  const parser = Bowser.getParser(userAgent.slice(0, MAX_USER_AGENT_LENGTH));
  return {
    client_name: parser.getBrowserName().slice(0, MAX_CLIENT_NAME_LENGTH) || null,
    system_name: parser.getOSName() || null,
    is_mobile: ['mobile', 'tablet'].includes(parser.getPlatformType()),
  };
}
