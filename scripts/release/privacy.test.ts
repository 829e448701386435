import { BLOCKED_PERMISSIONS, REQUIRED_PERMISSIONS } from '../../plugins/androidPermissions';
import { findAndroidViolations, findIosViolations } from './privacy';

const INTERNET = 'android.permission.INTERNET';
const BACKUP_EXCLUSION = '<key>RCTAsyncStorageExcludeFromBackup</key> <true/>';

function createManifest({ declared = [], removed = [], attributes = {} }) {
  return {
    manifest: {
      'uses-permission': [
        ...declared.map((name) => ({ $: { 'android:name': name } })),
        ...removed.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ],
      application: [{ $: attributes }],
    },
  };
}

function createConfiguration({ attributes = {}, ...overrides } = {}) {
  return {
    mainManifest: createManifest({
      declared: [INTERNET],
      removed: BLOCKED_PERMISSIONS,
      attributes: {
        'android:allowBackup': 'false',
        'android:dataExtractionRules': '@xml/rules',
        ...attributes,
      },
    }),
    releaseManifest: createManifest({ removed: [INTERNET] }),
    libraryManifests: [createManifest({ declared: REQUIRED_PERMISSIONS })],
    entitlementsXml: '<dict/>',
    infoPlistXml: BACKUP_EXCLUSION,
    ...overrides,
  };
}

describe('findAndroidViolations', () => {
  it.each([
    [`the unused permission ${INTERNET}`, { releaseManifest: createManifest({}) }],
    [
      'the unused permission CAMERA',
      { libraryManifests: [createManifest({ declared: [...REQUIRED_PERMISSIONS, 'CAMERA'] })] },
    ],
    [
      'the required permission android.permission.VIBRATE',
      { releaseManifest: createManifest({ removed: [INTERNET, 'android.permission.VIBRATE'] }) },
    ],
    ['allowBackup', { attributes: { 'android:allowBackup': 'true' } }],
    ['dataExtractionRules', { attributes: { 'android:dataExtractionRules': undefined } }],
  ])('reports %s', (expectedText, overrides) => {
    expect(findAndroidViolations(createConfiguration(overrides))).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });
});

describe('findIosViolations', () => {
  it.each([
    ['aps-environment', { entitlementsXml: '<key>aps-environment</key>' }],
    [
      'NSCameraUsageDescription',
      { infoPlistXml: `${BACKUP_EXCLUSION}<key>NSCameraUsageDescription</key>` },
    ],
    ['RCTAsyncStorageExcludeFromBackup', { infoPlistXml: '' }],
  ])('reports %s', (expectedText, overrides) => {
    expect(findIosViolations(createConfiguration(overrides))).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });
});
