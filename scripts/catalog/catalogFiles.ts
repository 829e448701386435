import { readFileSync } from 'node:fs';

import type { CatalogSource, CompiledCatalog } from './compileCatalog';
import type { SourceFile } from './readTable';
import { STROKE_DATA_NOTICE } from './strokeData';

function readSourceFile(path: string): SourceFile {
  return { path, text: readFileSync(path, 'utf8') };
}

export function readCatalogSource(): CatalogSource {
  return {
    characters: readSourceFile('content/characters.tsv'),
    lookAlikes: readSourceFile('content/look-alikes.tsv'),
    synonyms: readSourceFile('content/synonyms.tsv'),
  };
}

/** Returns the text of each generated file by path, one character a line for readable diffs. */
export function serializeCatalog(catalog: CompiledCatalog): Record<string, string> {
  const entryLines = catalog.entries.map((entry) => JSON.stringify(entry));
  const strokeLines = Object.entries(catalog.strokeDataById).map(
    ([charId, strokeData]) => `"${charId}":${JSON.stringify(strokeData)}`,
  );
  const notice = JSON.stringify(STROKE_DATA_NOTICE);
  return {
    'src/data/characters.json': `[\n${entryLines.join(',\n')}\n]\n`,
    'src/data/strokes.json': `{"notice":${notice},\n"characters":{\n${strokeLines.join(',\n')}\n}}\n`,
  };
}
