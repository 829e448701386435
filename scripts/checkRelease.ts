import { existsSync } from 'node:fs';

import { credits } from '../src/data/licenses';
import {
  findCreditViolations,
  findSizeViolations,
  findSourceViolations,
  formatMegabytes,
  PLATFORMS,
  readBundle,
} from './release/bundle';
import { generateNativeConfiguration } from './release/nativeProjects';
import {
  findAndroidViolations,
  findIosViolations,
  mergeReleasePermissions,
} from './release/privacy';

const OUTPUT_DIRECTORY = 'dist';

function reportViolations(platform: string, violations: readonly string[]): void {
  for (const violation of violations) {
    console.error(`FAIL ${platform}: ${violation}`);
    process.exitCode = 1;
  }
}

function checkBundles(): void {
  const creditedPackages = credits.map((credit) => credit.title);
  for (const platform of PLATFORMS) {
    const bundle = readBundle(OUTPUT_DIRECTORY, platform);
    console.log(
      `${platform}: ${formatMegabytes(bundle.bytecodeBytes)} of bytecode, ${formatMegabytes(bundle.assetBytes)} of assets`,
    );
    reportViolations(platform, [
      ...findSizeViolations(bundle),
      ...findSourceViolations(bundle),
      ...findCreditViolations(bundle, creditedPackages),
    ]);
  }
}

async function checkNativeConfiguration(): Promise<void> {
  const configuration = await generateNativeConfiguration();
  console.log(`android release permissions: ${mergeReleasePermissions(configuration).join(', ')}`);
  reportViolations('android', findAndroidViolations(configuration));
  reportViolations('ios', findIosViolations(configuration));
}

if (!existsSync(OUTPUT_DIRECTORY)) {
  throw new Error(`${OUTPUT_DIRECTORY}/ does not exist; run npm run build first`);
}
checkBundles();
void checkNativeConfiguration();
