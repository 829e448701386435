import { readFileSync } from 'node:fs';

import { collectLicenses } from '../../scripts/licenses/collectLicenses';
import { credits } from './licenses';
import licenseJson from './licenses.json';

describe('credits', () => {
  it('equals the output of npm run build:licenses', () => {
    expect(licenseJson).toEqual(collectLicenses());
  });

  it('contains the Arphic Public License unaltered', () => {
    const credit = credits.find(({ category }) => category === 'Stroke data');

    expect(Buffer.from(credit.licenseText)).toEqual(
      readFileSync('node_modules/hanzi-writer-data/ARPHICPL.TXT'),
    );
  });

  it('lists the stroke data, fonts and icons before the libraries', () => {
    expect(credits.slice(0, 4).map(({ title }) => title)).toEqual([
      'Make Me a Hanzi',
      'Inter',
      'Noto Sans SC',
      'Ionicons',
    ]);
  });

  it('has a unique title for each credit', () => {
    expect(new Set(credits.map(({ title }) => title)).size).toBe(credits.length);
  });
});
