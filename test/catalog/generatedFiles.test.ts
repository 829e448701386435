import { readFileSync } from 'node:fs';

import { readCatalogSource, serializeCatalog } from '../../scripts/catalog/catalogFiles';
import { compileCatalog } from '../../scripts/catalog/compileCatalog';

describe('generated files', () => {
  const expectedTextByPath = serializeCatalog(compileCatalog(readCatalogSource()));

  it.each(Object.keys(expectedTextByPath))('%s matches `npm run build:catalog`', (outputPath) => {
    const lines = readFileSync(outputPath, 'utf8').split(/\r?\n/);

    expect(lines).toEqual(expectedTextByPath[outputPath].split('\n'));
  });

  it('states the licence and the date of modification inside strokes.json', () => {
    const { notice } = JSON.parse(readFileSync('src/data/strokes.json', 'utf8'));

    expect(notice).toMatch(/Arphic Public License.*Modified for Inkday on \d{4}-\d{2}-\d{2}/);
  });
});
