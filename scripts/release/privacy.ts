import type { AndroidManifest } from 'expo/config-plugins';

import { MAVEN_LIBRARY_PERMISSIONS, REQUIRED_PERMISSIONS } from '../../plugins/androidPermissions';

export interface NativeConfiguration {
  mainManifest: AndroidManifest;
  releaseManifest: AndroidManifest;
  libraryManifests: readonly AndroidManifest[];
  entitlementsXml: string;
  infoPlistXml: string;
}

function listPermissions(manifests: readonly AndroidManifest[], isRemoved: boolean): string[] {
  return manifests
    .flatMap(({ manifest }) => [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name']);
}

/** Applies the manifest merger's rule: `tools:node="remove"` in the app overrides any library. */
export function mergeReleasePermissions(configuration: NativeConfiguration): string[] {
  const appManifests = [configuration.releaseManifest, configuration.mainManifest];
  const removedPermissions = listPermissions(appManifests, true);
  const declaredPermissions = new Set([
    ...listPermissions([...appManifests, ...configuration.libraryManifests], false),
    ...MAVEN_LIBRARY_PERMISSIONS,
  ]);
  return [...declaredPermissions].filter((name) => !removedPermissions.includes(name)).sort();
}

export function findAndroidViolations(configuration: NativeConfiguration): string[] {
  const permissions = mergeReleasePermissions(configuration);
  const attributes = configuration.mainManifest.manifest.application?.[0]?.$;
  const violations = [
    ...permissions
      .filter((name) => !REQUIRED_PERMISSIONS.includes(name))
      .map((name) => `the release manifest declares the unused permission ${name}`),
    ...REQUIRED_PERMISSIONS.filter((name) => !permissions.includes(name)).map(
      (name) => `the release manifest lacks the required permission ${name}`,
    ),
  ];
  if (attributes?.['android:allowBackup'] !== 'false') {
    violations.push('android:allowBackup is not "false"');
  }
  if (attributes?.['android:dataExtractionRules'] === undefined) {
    violations.push('android:dataExtractionRules is not set');
  }
  return violations;
}

function listPlistKeys(plistXml: string): string[] {
  return plistXml.match(/(?<=<key>)[^<]+/g) ?? [];
}

export function findIosViolations({
  entitlementsXml,
  infoPlistXml,
}: NativeConfiguration): string[] {
  const violations = [
    ...listPlistKeys(entitlementsXml).map((key) => `the app has the unused entitlement ${key}`),
    ...listPlistKeys(infoPlistXml)
      .filter((key) => key.endsWith('UsageDescription') || key === 'UIBackgroundModes')
      .map((key) => `Info.plist declares the unused capability ${key}`),
  ];
  if (!/<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/.test(infoPlistXml)) {
    violations.push('RCTAsyncStorageExcludeFromBackup is not true');
  }
  return violations;
}
