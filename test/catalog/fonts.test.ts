import { openSync } from 'fontkit';

import {
  extractLiteralText,
  getFontSubsets,
  getPrintedCatalogText,
} from '../../scripts/catalog/fontSubsets';

function findMissingCharacters(fontPath, text) {
  const font = openSync(fontPath);
  return [...new Set(text)].filter(
    (character) => !font.hasGlyphForCodePoint(character.codePointAt(0)),
  );
}

describe('bundled fonts', () => {
  it.each(getFontSubsets())('$outputPath matches `npm run build:fonts`', ({ outputPath, text }) => {
    expect(findMissingCharacters(outputPath, text)).toEqual([]);
  });

  it('covers all catalogue text between Inter and Noto Sans SC', () => {
    const missingFromInter = findMissingCharacters(
      'assets/fonts/Inter-Regular.ttf',
      getPrintedCatalogText(),
    );

    expect(findMissingCharacters('assets/fonts/NotoSansSC-Regular.ttf', missingFromInter)).toEqual(
      [],
    );
  });
});

describe('extractLiteralText', () => {
  it('collects string literals, template literals and JSX text', () => {
    const sourceText = 'const view = <Text title="一">二{`三${count}四`}</Text>;';

    expect(extractLiteralText('View.tsx', sourceText)).toBe('一二三四');
  });

  it('skips comments', () => {
    expect(extractLiteralText('value.ts', "/** 一 */ const value = '二'; // 三")).toBe('二');
  });
});
