import { pinyin } from 'pinyin-pro';

import { characters, getCharacter } from '../../src/data/catalog';

/** Polyphones without a common single-reading homophone. Each is taught in its default reading. */
const POLYPHONES_SPOKEN_AS_WRITTEN = [...'大女个六车王少北打远体坏过看说喝猫给哪跑能票'];

function getReadings(text) {
  return pinyin(text, { multiple: true, type: 'array' });
}

function removeSeparators(wordPinyin) {
  return wordPinyin.toLowerCase().replace(/[ ’]/g, '');
}

/** pinyin-pro omits many neutral tones, so a syllable after the first may lack its tone mark. */
function createWordPinyinPattern(text) {
  const tonelessSyllables = pinyin(text, { type: 'array', toneType: 'none' });
  const syllablePatterns = pinyin(text, { type: 'array' }).map((syllable, index) =>
    index === 0 ? syllable : `(${syllable}|${tonelessSyllables[index]})`,
  );
  return new RegExp(`^${syllablePatterns.join('')}$`);
}

describe('readings, against pinyin-pro', () => {
  it('teaches a known reading of each character', () => {
    const mismatches = characters.filter(
      (character) => !getReadings(character.id).includes(character.pinyin),
    );

    expect(mismatches.map(({ id }) => id)).toEqual([]);
  });

  it('gives each character a speechText whose default reading is the one taught', () => {
    const mismatches = characters.filter(
      (character) => pinyin(character.speechText) !== character.pinyin,
    );

    expect(mismatches.map(({ id }) => id)).toEqual([]);
  });

  it('uses a speechText with one reading, except for the listed polyphones', () => {
    const polyphones = characters
      .map(({ speechText }) => speechText)
      .filter((speechText) => getReadings(speechText).length > 1);

    expect(new Set(polyphones)).toEqual(new Set(POLYPHONES_SPOKEN_AS_WRITTEN));
  });

  it('shows and speaks 长 "long" as cháng', () => {
    expect(getCharacter('长')).toMatchObject({
      meaning: 'long',
      pinyin: 'cháng',
      speechText: '常',
    });
  });

  it('spells the pinyin of each example word', () => {
    const mismatches = characters
      .map(({ exampleWord }) => exampleWord)
      .filter((word) => !createWordPinyinPattern(word.text).test(removeSeparators(word.pinyin)));

    expect(mismatches).toEqual([]);
  });

  it('uses the taught reading in each example word', () => {
    const mismatches = characters.filter(
      (character) => !removeSeparators(character.exampleWord.pinyin).includes(character.pinyin),
    );

    expect(mismatches.map(({ id }) => id)).toEqual([]);
  });
});
