import { writeFileSync } from 'node:fs';

import { readCatalogSource, serializeCatalog } from './catalog/catalogFiles';
import { compileCatalog } from './catalog/compileCatalog';
import { SourceError } from './catalog/readTable';

try {
  const catalog = compileCatalog(readCatalogSource());
  for (const [outputPath, text] of Object.entries(serializeCatalog(catalog))) {
    writeFileSync(outputPath, text);
    console.log(`Wrote ${catalog.entries.length} characters to ${outputPath}`);
  }
} catch (error) {
  if (!(error instanceof SourceError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
