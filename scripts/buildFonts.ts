import { readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

import { getFontSubsets } from './catalog/fontSubsets';

/** The `name` table records with the licence text and URL, which the Open Font License requires. */
const LICENSE_NAME_IDS = [13, 14];

async function buildFonts(): Promise<void> {
  for (const { sourceFont, outputPath, text } of getFontSubsets()) {
    const subset = await subsetFont(await readFile(require.resolve(sourceFont)), text, {
      targetFormat: 'sfnt',
      preserveNameIds: LICENSE_NAME_IDS,
    });
    await writeFile(outputPath, subset);
    console.log(`Wrote ${subset.length} bytes to ${outputPath}`);
  }
}

void buildFonts();
