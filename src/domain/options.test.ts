import { createSeededRandom } from '../../dev/simulation';
import { buildCharacters, buildProgressById, buildState } from '../../test/support/builders';
import { createOptionPool, repairOptions, selectOptions } from './options';

function buildPool({ overridesById = {}, tracedIds = '', excludedIds = '' }) {
  const state = buildState({ progress: buildProgressById(tracedIds), excludedIds });
  return createOptionPool(state, buildCharacters('ABCDEF', overridesById));
}

function drawOptionsForA(poolOptions) {
  const pool = buildPool(poolOptions);
  const random = createSeededRandom(1);
  return Array.from({ length: 60 }, () => selectOptions(pool.all[0], pool, random));
}

/** Returns each distinct set of options that repeated draws give, as sorted ids. */
function getOptionSets(poolOptions) {
  return [
    ...new Set(drawOptionsForA(poolOptions).map((options) => options.sort().join(''))),
  ].sort();
}

describe('selectOptions', () => {
  it('takes look-alikes before traced characters', () => {
    expect(
      getOptionSets({ overridesById: { A: { lookAlikes: ['E', 'F'] } }, tracedIds: 'ABC' }),
    ).toEqual(['AEF']);
  });

  it('takes traced characters before the rest of the catalogue', () => {
    expect(
      getOptionSets({ overridesById: { A: { lookAlikes: ['F'] } }, tracedIds: 'ABC' }),
    ).toEqual(['ABF', 'ACF']);
  });

  it('takes untraced characters when too few are traced', () => {
    expect(getOptionSets({ tracedIds: 'AB' })).toEqual(['ABC', 'ABD', 'ABE', 'ABF']);
  });

  it('skips excluded characters, also look-alikes', () => {
    expect(
      getOptionSets({
        overridesById: { A: { lookAlikes: ['B'] } },
        tracedIds: 'ABC',
        excludedIds: 'BCD',
      }),
    ).toEqual(['AEF']);
  });

  it.each([
    ['the target lists', { A: { synonymIds: ['B'] } }],
    ['lists the target', { B: { synonymIds: ['A'] } }],
  ])('skips a synonym that %s', (_, overridesById) => {
    expect(getOptionSets({ overridesById, tracedIds: 'ABCD' })).toEqual(['ACD']);
  });

  it('never takes two distractors with the same meaning', () => {
    expect(
      getOptionSets({ overridesById: { B: { meaning: 'meaning of C' } }, tracedIds: 'ABCD' }),
    ).toEqual(['ABD', 'ACD']);
  });

  it('takes an excluded character only when the included ones cannot fill the question', () => {
    expect(getOptionSets({ excludedIds: 'CDEF' })).toEqual(['ABC', 'ABD', 'ABE', 'ABF']);
  });

  it('puts the correct option at every index', () => {
    expect(new Set(drawOptionsForA({}).map((options) => options.indexOf('A')))).toEqual(
      new Set([0, 1, 2]),
    );
  });
});

describe('repairOptions', () => {
  const question = { charId: 'A', options: ['B', 'A', 'C'] };

  it('replaces an excluded distractor at its index', () => {
    const pool = buildPool({ tracedIds: 'ABCE', excludedIds: 'B' });
    expect(repairOptions(question, pool, createSeededRandom(1))).toEqual(['E', 'A', 'C']);
  });

  it('returns the same options when no included replacement exists', () => {
    const pool = buildPool({ excludedIds: 'BDEF' });
    expect(repairOptions(question, pool, createSeededRandom(1))).toBe(question.options);
  });

  it('returns undefined when an option is not in the catalogue', () => {
    const unknownQuestion = { charId: 'A', options: ['?', 'A', 'C'] };
    expect(repairOptions(unknownQuestion, buildPool({}), createSeededRandom(1))).toBeUndefined();
  });
});
