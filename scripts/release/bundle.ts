import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 4 * BYTES_PER_MEGABYTE;
const MAX_ASSET_BYTES = 1.5 * BYTES_PER_MEGABYTE;

export interface Bundle {
  bytecodeBytes: number;
  assetBytes: number;
  /** The `sources` of the source map. Project files start with `/`. */
  sourcePaths: readonly string[];
}

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

/** Reads the output of `npm run build` from `outputDirectory`. */
export function readBundle(outputDirectory: string, platform: Platform): Bundle {
  const readJson = (file: string): unknown =>
    JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));
  const getFileSize = (file: string): number => statSync(path.join(outputDirectory, file)).size;

  const { bundle, assets } = (readJson('metadata.json') as ExportMetadata).fileMetadata[platform];
  return {
    bytecodeBytes: getFileSize(bundle),
    assetBytes: assets.reduce((total, asset) => total + getFileSize(asset.path), 0),
    sourcePaths: (readJson(`${bundle}.map`) as { sources: string[] }).sources,
  };
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

export function findSizeViolations({ bytecodeBytes, assetBytes }: Bundle): string[] {
  return [
    { name: 'bytecodeBytes', actual: bytecodeBytes, maximum: MAX_BYTECODE_BYTES },
    { name: 'assetBytes', actual: assetBytes, maximum: MAX_ASSET_BYTES },
  ]
    .filter(({ actual, maximum }) => actual > maximum)
    .map(({ name, actual, maximum }) => `${name} ${actual} exceeds the maximum of ${maximum}`);
}

export function findSourceViolations({ sourcePaths }: Bundle): string[] {
  // Without this, a change in the path format would make the next check pass for any bundle.
  if (!sourcePaths.includes('/src/App.tsx')) {
    return ['the source map does not list /src/App.tsx'];
  }
  return sourcePaths
    .filter((sourcePath) => !sourcePath.includes('/node_modules/'))
    .filter((sourcePath) => /^\/(dev|test)\/|\.test\.tsx?$/.test(sourcePath))
    .map((sourcePath) => `the bundle contains the development file ${sourcePath}`);
}

export function findCreditViolations(
  { sourcePaths }: Bundle,
  creditedPackages: readonly string[],
): string[] {
  const packageNames = sourcePaths
    .flatMap((sourcePath) => /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1] ?? [])
    // The @react-native packages are parts of react-native, and have no licence file of their own.
    .map((name) => (name.startsWith('@react-native/') ? 'react-native' : name));

  return [...new Set(packageNames)]
    .filter((name) => !creditedPackages.includes(name))
    .map((name) => `package ${name} has no credit; add it to TRANSITIVE_PACKAGE_DIRECTORIES`);
}
