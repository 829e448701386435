import { characters } from '../../src/data/catalog';
import { CHARACTER_THEMES, LEVELS } from '../../src/domain/character';

const LESSON_SIZE = 5;
const scopes = LEVELS.flatMap((level) =>
  ['all', ...CHARACTER_THEMES].map((focus) => ({ level, focus })),
);

/** The order in which lessons introduce characters until the learner reorders the study set. */
function getNewCharacterSequence({ level, focus }) {
  return [
    ...characters.filter((character) => character.level === level),
    ...characters.filter((character) => character.level < level),
  ].filter(({ themes }) => focus === 'all' || themes.includes(focus));
}

describe('teaching order', () => {
  it('starts a Beginner with 一 人 日 大 山', () => {
    const sequence = getNewCharacterSequence({ level: 1, focus: 'all' });

    expect(sequence.slice(0, LESSON_SIZE).map(({ id }) => id)).toEqual([...'一人日大山']);
  });

  it.each(scopes)(
    'has no look-alike pair in five consecutive characters at level $level with focus $focus',
    (scope) => {
      const sequence = getNewCharacterSequence(scope);

      const closePairs = sequence.flatMap((character, index) =>
        sequence
          .slice(index + 1, index + LESSON_SIZE)
          .filter(({ id }) => character.lookAlikes.includes(id))
          .map(({ id }) => character.id + id),
      );

      expect(closePairs).toEqual([]);
    },
  );

  it('puts each component that a mnemonic names before the character built from it', () => {
    const lateComponents = characters.flatMap((character) =>
      characters
        .slice(character.catalogOrder + 1)
        .filter(({ id }) => character.mnemonic.includes(id))
        .map(({ id }) => `${id} in ${character.id}`),
    );

    expect(lateComponents).toEqual([]);
  });

  it('mixes themes within every five consecutive characters of the first hundred', () => {
    const singleThemeIds = characters
      .slice(0, 100)
      .filter((_, index) => {
        const lesson = characters.slice(index, index + LESSON_SIZE);
        return new Set(lesson.flatMap(({ themes }) => themes)).size === 1;
      })
      .map(({ id }) => id);

    expect(singleThemeIds).toEqual([]);
  });
});
