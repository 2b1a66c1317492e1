import { authEndpoints } from '@onhand/core/contract/auth';
import { getClientLocale, getClientNetwork } from '../../http/client';
import { defineRoute } from '../../http/route';
import { sendCode } from './codes';
import { clearSessionCookie, deleteReplacedSession, setSessionCookie } from './credentials';
import { describeDevice } from './describe-device';
import { deleteSession } from './sessions';
import { signInWithCode } from './sign-in';

export const authRoutes = [
  defineRoute(authEndpoints.requestCode, ({ services, body, request }) =>
    sendCode(services, {
      email: body.email,
      network: getClientNetwork(request),
      locale: getClientLocale(request),
    }),
  ),

  defineRoute(authEndpoints.verifyCode, async ({ services, body, request, reply }) => {
    const result = await signInWithCode(services, {
      ...body,
      device: describeDevice(request.headers['user-agent']),
      network: getClientNetwork(request),
      locale: getClientLocale(request),
    });
    await deleteReplacedSession(services, request, result.user.id);
    setSessionCookie(services.config, reply, result.token);
    return result;
  }),

  defineRoute(authEndpoints.signOut, async ({ services, session, reply }) => {
    await deleteSession(services, session.id);
    clearSessionCookie(services.config, reply);
  }),
];
