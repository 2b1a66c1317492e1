import { renderCvPdf } from './pdf/render-cv-pdf';
import type { RendererRequest, RendererResponse } from './run-renderer';

async function handleRequest(request: RendererRequest): Promise<RendererResponse> {
  try {
    return { pdf: await renderCvPdf(request) };
  } catch (error) {
    return { error };
  }
}

process.on('message', (request: RendererRequest) => {
  void handleRequest(request).then((response) => process.send?.(response));
});
