import { api } from './in-memory-api';

/** Replaces `XMLHttpRequest`. It reports a quarter of the bytes as sent, then calls `api`. */
export class InMemoryUpload {
  upload: { onprogress?: (event: { loaded: number; total: number }) => void } = {};
  onload?: () => void;
  onerror?: () => void;
  status = 0;
  responseText = '';

  private method = '';
  private url = '';
  private headers = new Headers();
  private responseHeaders = new Headers();
  private controller = new AbortController();

  open(method: string, url: string) {
    this.method = method;
    this.url = url;
  }

  setRequestHeader(name: string, value: string) {
    this.headers.set(name, value);
  }

  getResponseHeader(name: string) {
    return this.responseHeaders.get(name);
  }

  abort() {
    this.controller.abort();
  }

  async send({ byteLength }: ArrayBuffer) {
    const { method, headers, controller } = this;
    this.upload.onprogress?.({ loaded: byteLength / 4, total: byteLength });
    try {
      const response = await api.fetch(this.url, { method, headers, signal: controller.signal });
      this.status = response.status;
      this.responseHeaders = response.headers;
      this.responseText = await response.text();
      this.onload?.();
    } catch {
      this.onerror?.();
    }
  }
}
