import licenseJson from './licenses.json';

export interface Credit {
  title: string;
  category: 'Stroke data' | 'Fonts' | 'Icons' | 'Libraries';
  description: string;
  licenseName: string;
  licenseText: string;
}

/** The format of licenses.json, which `npm run build:licenses` generates. */
export interface LicenseFile {
  credits: (Omit<Credit, 'licenseText'> & { licenseTextIndex: number })[];
  licenseTexts: string[];
}

const licenseFile = licenseJson as LicenseFile;

export const credits: readonly Credit[] = licenseFile.credits.map(
  ({ licenseTextIndex, ...credit }) => ({
    ...credit,
    licenseText: licenseFile.licenseTexts[licenseTextIndex]!,
  }),
);
