import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

import { characters } from '../../src/data/catalog';

export interface FontSubset {
  /** Module specifier of the complete font. */
  sourceFont: string;
  outputPath: string;
  /** Every character that the subset must hold. */
  text: string;
}

const PINYIN_VOWELS = 'āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ';
const PUNCTUATION = '·–—‘’“”…×';
/** Han characters, CJK punctuation and full-width forms. */
const CHINESE_PATTERN = /[\p{Script=Han}\u3001-\u303f\uff01-\uff5e]/gu;

function getCodePointRange(first: number, last: number): string {
  return String.fromCodePoint(
    ...Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
  );
}

function collectLiteralText(node: ts.Node): string {
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node)) {
    return node.text;
  }
  return node.getChildren().map(collectLiteralText).join('');
}

/** Returns the string literals and JSX text of a TypeScript file, without its comments. */
export function extractLiteralText(fileName: string, sourceText: string): string {
  return collectLiteralText(
    ts.createSourceFile(fileName, sourceText, ts.ScriptTarget.Latest, true),
  );
}

function readSourceLiteralText(): string {
  return readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.tsx?$/.test(fileName) && !/\.test\.tsx?$/.test(fileName))
    .map((fileName) =>
      extractLiteralText(fileName, readFileSync(path.join('src', fileName), 'utf8')),
    )
    .join('');
}

/** Returns every catalogue field that a screen prints, which excludes `speechText`. */
export function getPrintedCatalogText(): string {
  return characters
    .flatMap(({ id, pinyin, meaning, mnemonic, exampleWord, comparisons }) => [
      id,
      pinyin,
      meaning,
      mnemonic,
      exampleWord.text,
      exampleWord.pinyin,
      exampleWord.meaning,
      ...comparisons.map(({ note }) => note),
    ])
    .join('');
}

function getChineseText(): string {
  const printedText = getPrintedCatalogText() + readSourceLiteralText();
  return [...new Set(printedText.match(CHINESE_PATTERN))].sort().join('');
}

function getLatinText(): string {
  const ascii = getCodePointRange(0x20, 0x7e);
  // Skips U+00AD, the soft hyphen, which has no glyph in Inter.
  const latin1 = getCodePointRange(0xa0, 0xac) + getCodePointRange(0xae, 0xff);
  return ascii + latin1 + PINYIN_VOWELS + PINYIN_VOWELS.toUpperCase() + PUNCTUATION;
}

function createInterSubset(weight: number, styleName: string): FontSubset {
  return {
    sourceFont: `@expo-google-fonts/inter/${weight}${styleName}/Inter_${weight}${styleName}.ttf`,
    outputPath: `assets/fonts/Inter-${styleName}.ttf`,
    text: getLatinText(),
  };
}

export function getFontSubsets(): FontSubset[] {
  return [
    createInterSubset(400, 'Regular'),
    createInterSubset(600, 'SemiBold'),
    createInterSubset(700, 'Bold'),
    createInterSubset(800, 'ExtraBold'),
    {
      sourceFont: '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
      outputPath: 'assets/fonts/NotoSansSC-Regular.ttf',
      text: getChineseText(),
    },
  ];
}
