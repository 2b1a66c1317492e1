import { authEndpoints } from '@onhand/core/contract/auth';
import type { FastifyInstance } from 'fastify';
import type { VNode } from 'preact';
import QRCode from 'qrcode';
import * as z from 'zod';
import { runTransaction } from '../../../db/transaction';
import { getClientLocale, getClientNetwork } from '../../../http/client';
import type { Services } from '../../../lib/services';
import { redeemCode, sendCode } from '../../auth/codes';
import { handleForm, parseInput } from '../http/forms';
import { sendPage, sendRedirect } from '../http/responses';
import { PATHS } from '../paths';
import { completeEnrollment, loadEnrollingMember } from './enrollment';
import {
  createStaffSession,
  deleteStaffSession,
  endStaffSession,
  setStaffCookie,
} from './sessions';
import { CodesPage, EmailPage, EnrollmentPage } from './sign-in-pages';
import { decryptTotp, verifySignInTotp } from './totp';

const codeSchema = authEndpoints.verifyCode.body.shape.code;
const emailInputSchema = authEndpoints.requestCode.body;
const totpInputSchema = z.object({ totp_code: codeSchema });
const codesInputSchema = totpInputSchema.extend({ code: codeSchema });
const tokenInputSchema = z.object({ token: z.string().catch('') });

export function registerSignInRoutes(app: FastifyInstance, services: Services): void {
  app.get(PATHS.signIn, (_request, reply) => sendPage(reply, <EmailPage />));

  // Any address gets a code, so neither the answer nor its timing reveals who is staff.
  app.post(PATHS.signIn, (request, reply) =>
    handleForm(reply, {
      renderForm: () => <EmailPage />,
      async submit() {
        const { email } = parseInput(emailInputSchema, request);
        await sendCode(services, {
          email,
          scope: 'staff',
          network: getClientNetwork(request),
          locale: getClientLocale(request),
        });
        return sendPage(reply, <CodesPage email={email} />);
      },
    }),
  );

  app.post(PATHS.signInCodes, (request, reply) => {
    const { email } = parseInput(emailInputSchema, request);
    return handleForm(reply, {
      renderForm: () => <CodesPage email={email} />,
      async submit() {
        const { code, totp_code } = parseInput(codesInputSchema, request);
        const { token } = await redeemCode(
          services,
          {
            email,
            code,
            scope: 'staff',
            network: getClientNetwork(request),
            verifySecondFactor: (context) => verifySignInTotp(context, email, totp_code),
          },
          async (context) => {
            await deleteStaffSession(context, request);
            return createStaffSession(context, email);
          },
        );
        setStaffCookie(services.config, reply, token);
        return sendRedirect(reply, PATHS.inbox);
      },
    });
  });

  app.post(PATHS.signOut, async (_request, reply) => {
    await endStaffSession(services, reply);
    return sendRedirect(reply, PATHS.signIn);
  });
}

export function registerEnrollmentRoutes(app: FastifyInstance, services: Services): void {
  async function renderEnrollment(token: string): Promise<VNode> {
    const member = await loadEnrollingMember(services, token);
    const totp = await decryptTotp(services.config, member);
    // Not a PNG, whose encoding blocks the event loop.
    const qrCodeSvg = await QRCode.toString(totp.toString(), { type: 'svg' });
    const qrCodeUrl = `data:image/svg+xml,${encodeURIComponent(qrCodeSvg)}`;
    return (
      <EnrollmentPage email={member.email} setupKey={totp.secret.base32} qrCodeUrl={qrCodeUrl} />
    );
  }

  app.get(PATHS.enrollment, async (request, reply) => {
    const { token } = parseInput(tokenInputSchema, request);
    return sendPage(reply, await renderEnrollment(token));
  });

  app.post(PATHS.enrollment, (request, reply) => {
    const { token } = parseInput(tokenInputSchema, request);
    return handleForm(reply, {
      renderForm: () => renderEnrollment(token),
      async submit() {
        const { totp_code } = parseInput(totpInputSchema, request);
        await runTransaction(services, (context) => completeEnrollment(context, token, totp_code));
        return sendRedirect(reply, PATHS.signIn);
      },
    });
  });
}
