import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';

/** Resolves once the server has begun a request for a sign-in code, and is waiting for its body. */
export async function startIncompleteRequest(origin: string) {
  const codeRequest = request(`${origin}/auth/request-code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(codeRequest, 'continue');
  return {
    /** Sends the body, and resolves to the response's status. */
    async complete() {
      codeRequest.end(JSON.stringify({ email: `${randomUUID()}@example.com` }));
      const [response] = (await once(codeRequest, 'response')) as [IncomingMessage];
      response.resume();
      return response.statusCode;
    },
  };
}
