import { createSeededRandom } from '../../dev/simulation';
import { buildProgressById, buildState, TEST_CHARACTERS } from '../../test/support/builders';
import { getFamiliarIds, selectMemoryCharacters } from './memoryPractice';

describe('getFamiliarIds', () => {
  it('lists the included characters that are practicing or remembered', () => {
    const progress = {
      ...buildProgressById('A', { stage: 'introduced' }),
      ...buildProgressById('BC', { stage: 'practicing' }),
      ...buildProgressById('D', { stage: 'remembered' }),
    };
    expect(getFamiliarIds(buildState({ progress, excludedIds: 'C' }), TEST_CHARACTERS)).toEqual([
      'B',
      'D',
    ]);
  });
});

describe('selectMemoryCharacters', () => {
  it.each([
    ['ABCDEFGH', 5],
    ['AB', 2],
    ['', 0],
  ])('draws from "%s" %i distinct characters', (charIds, expectedCount) => {
    const state = buildState({ progress: buildProgressById(charIds) });

    const selectedIds = selectMemoryCharacters(state, TEST_CHARACTERS, createSeededRandom(1));

    expect(new Set(selectedIds).size).toBe(expectedCount);
    expect(Array.from(charIds)).toEqual(expect.arrayContaining(selectedIds));
  });
});
