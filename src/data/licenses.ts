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
  credits: (Omit<Credit, 'licenseText'> & { paragraphIndexes: number[] })[];
  /** Each distinct paragraph once: most licences differ only in their copyright line. */
  paragraphs: string[];
}

const licenseFile = licenseJson as LicenseFile;

export const credits: readonly Credit[] = licenseFile.credits.map(
  ({ paragraphIndexes, ...credit }) => ({
    ...credit,
    licenseText: paragraphIndexes.map((index) => licenseFile.paragraphs[index]).join('\n\n'),
  }),
);
