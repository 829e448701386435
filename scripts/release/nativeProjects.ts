import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import type { NativeConfiguration } from './privacy';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src'];

const { readAndroidManifestAsync } = AndroidConfig.Manifest;

function listLibraryManifestPaths(): string[] {
  const lockFile = JSON.parse(readFileSync('package-lock.json', 'utf8')) as { packages: object };
  return Object.keys(lockFile.packages)
    .filter((directory) => directory.startsWith('node_modules/'))
    .flatMap((directory) =>
      ['android', 'ReactAndroid'].map((module) =>
        path.join(directory, module, 'src/main/AndroidManifest.xml'),
      ),
    )
    .filter((manifestPath) => existsSync(manifestPath));
}

function runPrebuild(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Generates both native projects in a temporary directory, because prebuild edits its project. */
export async function generateNativeConfiguration(): Promise<NativeConfiguration> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'inkday-prebuild-'));
  const androidDirectory = path.join(projectDirectory, 'android/app/src');
  const iosDirectory = path.join(projectDirectory, 'ios/Inkday');

  try {
    runPrebuild(projectDirectory);
    return {
      mainManifest: await readAndroidManifestAsync(
        path.join(androidDirectory, 'main/AndroidManifest.xml'),
      ),
      releaseManifest: await readAndroidManifestAsync(
        path.join(androidDirectory, 'release/AndroidManifest.xml'),
      ),
      libraryManifests: await Promise.all(listLibraryManifestPaths().map(readAndroidManifestAsync)),
      entitlementsXml: readFileSync(path.join(iosDirectory, 'Inkday.entitlements'), 'utf8'),
      infoPlistXml: readFileSync(path.join(iosDirectory, 'Info.plist'), 'utf8'),
    };
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}
