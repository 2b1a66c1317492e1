export interface ApiRequestInit {
  method: string;
  credentials: RequestCredentials;
  headers: Record<string, string>;
  body: Blob | string | undefined;
}

/** Like `fetch`, which reports no sent bytes. Of the response headers, only Retry-After is kept. */
export async function fetchWithProgress(
  url: string,
  { method, credentials, headers, body, signal }: ApiRequestInit & { signal: AbortSignal },
  onProgress: (sentFraction: number) => void,
): Promise<Response> {
  // React Native's XMLHttpRequest does not accept a file of expo-file-system as a Blob.
  const payload = typeof body === 'object' ? await body.arrayBuffer() : body;
  const request = new XMLHttpRequest();
  request.open(method, url);
  request.withCredentials = credentials === 'include';
  for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
  request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);

  await new Promise((resolve, reject) => {
    const abortRequest = (): void => {
      request.abort();
      reject(new Error(`Upload to ${url} was aborted`));
    };
    if (signal.aborted) return abortRequest();
    signal.addEventListener('abort', abortRequest);
    request.onload = resolve;
    request.onerror = () => reject(new Error(`Upload to ${url} failed`));
    request.send(payload);
  });
  return new Response(request.responseText || null, {
    status: request.status,
    headers: { 'Retry-After': request.getResponseHeader('Retry-After') ?? '' },
  });
}
