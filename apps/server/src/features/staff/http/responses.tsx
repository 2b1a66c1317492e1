import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { getClientLocale } from '../../../http/client';
import { prepareErrorReply } from '../../../http/error-handler';
import { PATHS } from '../paths';
import { ErrorPage } from '../ui/error-page';
import { type FormFailure, PageContext } from '../ui/page-context';

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'self'; img-src 'self' data:; object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'",
  'cache-control': 'no-store',
  // With no-referrer, browsers would send `Origin: null` on form posts.
  'referrer-policy': 'same-origin',
  'x-content-type-options': 'nosniff',
};

export function sendPage(
  reply: FastifyReply,
  page: VNode,
  formFailure?: FormFailure,
): FastifyReply {
  const locale = getClientLocale(reply.request);
  const html = renderToString(<PageContext value={{ locale, formFailure }}>{page}</PageContext>);
  return reply.headers(PAGE_HEADERS).send(`<!doctype html>${html}`);
}

export function sendRedirect(reply: FastifyReply, url: string): FastifyReply {
  return reply.redirect(url, 303);
}

export function sendErrorPage(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { code } = prepareErrorReply(error, reply);
  if (code !== 'unauthenticated') return sendPage(reply, <ErrorPage code={code} />);
  // htmx would follow a redirect in the background, and leave the signed-out page on screen.
  if (request.headers['hx-request']) return reply.header('hx-redirect', PATHS.signIn).send();
  return sendRedirect(reply, PATHS.signIn);
}
