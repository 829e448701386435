import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import type { Credit, LicenseFile } from '../../src/data/licenses';
import { TRANSITIVE_PACKAGE_DIRECTORIES } from './transitivePackages';

const NODE_MODULES_DIRECTORY = path.resolve(__dirname, '../../node_modules');

function readPackageFile(...segments: string[]): string {
  return readFileSync(path.join(NODE_MODULES_DIRECTORY, ...segments), 'utf8');
}

function collectAssetCredits(): Credit[] {
  return [
    {
      title: 'Make Me a Hanzi',
      category: 'Stroke data',
      description:
        'Stroke artwork and stroke order come from the Make Me a Hanzi project, through hanzi-writer-data. They are derived from fonts by Arphic Technology. Inkday includes the characters in its library only.',
      licenseName: 'Arphic Public License',
      licenseText: readPackageFile('hanzi-writer-data/ARPHICPL.TXT'),
    },
    {
      title: 'Inter',
      category: 'Fonts',
      description: 'The typeface for English and pinyin, by the Inter Project Authors.',
      licenseName: 'SIL Open Font License 1.1',
      licenseText: readPackageFile('@expo-google-fonts/inter/LICENSE_FONT'),
    },
    {
      title: 'Noto Sans SC',
      category: 'Fonts',
      description: 'The typeface for Chinese in running text, by Adobe and Google.',
      licenseName: 'SIL Open Font License 1.1',
      licenseText: readPackageFile('@expo-google-fonts/noto-sans-sc/LICENSE_FONT'),
    },
    {
      title: 'Ionicons',
      category: 'Icons',
      description: 'The icons on tabs and controls, by Ionic.',
      licenseName: 'MIT',
      licenseText: readPackageFile('ionicons/LICENSE'),
    },
  ];
}

function readLibraryCredit(packageDirectory: string): Credit {
  const { name, version, license } = JSON.parse(
    readPackageFile(packageDirectory, 'package.json'),
  ) as { name: string; version: string; license: string };
  const licenseFileName = readdirSync(path.join(NODE_MODULES_DIRECTORY, packageDirectory)).find(
    (fileName) => /^licen[cs]e(\.|$)/i.test(fileName),
  );
  if (licenseFileName === undefined) {
    throw new Error(`node_modules/${packageDirectory} has no LICENSE file`);
  }
  return {
    title: name,
    category: 'Libraries',
    description: `Version ${version}`,
    licenseName: license,
    licenseText: readPackageFile(packageDirectory, licenseFileName).trim(),
  };
}

/** Returns the content of src/data/licenses.json for the installed packages. */
export function collectLicenses(): LicenseFile {
  const libraryCredits = [...Object.keys(dependencies), ...TRANSITIVE_PACKAGE_DIRECTORIES]
    .map(readLibraryCredit)
    .sort((first, second) => first.title.localeCompare(second.title, 'en'));
  const credits = [...collectAssetCredits(), ...libraryCredits];
  const splitParagraphs = (text: string): string[] => text.split('\n\n');
  const paragraphs = [...new Set(credits.flatMap((credit) => splitParagraphs(credit.licenseText)))];

  return {
    credits: credits.map(({ licenseText, ...credit }) => ({
      ...credit,
      paragraphIndexes: splitParagraphs(licenseText).map((text) => paragraphs.indexOf(text)),
    })),
    paragraphs,
  };
}
