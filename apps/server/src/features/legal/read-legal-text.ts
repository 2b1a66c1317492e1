import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { type LegalDocumentName, MINIMUM_AGE } from '@onhand/core/contract/legal';
import type { Locale } from '@onhand/core/locale';
import { PRODUCT_NAME } from '@onhand/core/product';
import type { Config } from '../../lib/config';

/** The build copies this directory next to the bundle. */
const DEFAULT_DIRECTORY = fileURLToPath(new URL('legal-texts', import.meta.url));

function resolveFilePath({ legalDirectory = DEFAULT_DIRECTORY }: Config, fileName: string): string {
  const operatorPath = path.join(legalDirectory, fileName);
  return existsSync(operatorPath) ? operatorPath : path.join(DEFAULT_DIRECTORY, fileName);
}

/** Returns Markdown. It is not cached, so that an edited file needs no restart. */
export async function readLegalText(
  config: Config,
  documentName: LegalDocumentName,
  locale: Locale,
): Promise<string> {
  const bytes = await readFile(resolveFilePath(config, `${locale}/${documentName}.md`));
  return new TextDecoder()
    .decode(bytes)
    .replaceAll('{{product}}', PRODUCT_NAME)
    .replaceAll('{{site}}', new URL(config.publicUrl).host)
    .replaceAll('{{minimum_age}}', String(MINIMUM_AGE));
}
