import { writeFileSync } from 'node:fs';

import { collectLicenses } from './licenses/collectLicenses';

const OUTPUT_PATH = 'src/data/licenses.json';

const licenses = collectLicenses();
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 1)}\n`);
console.log(
  `${OUTPUT_PATH}: ${licenses.credits.length} credits, ${licenses.paragraphs.length} paragraphs`,
);
