import {
  applyActions,
  buildProgressById,
  buildQuestion,
  buildRound,
  buildState,
  joinIds,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../test/support/builders';

const START = [{ type: 'startRound' }];

describe('startRound', () => {
  function getQuestionIds(progress) {
    return joinIds(applyActions(buildState({ progress }), START).rounds[0].questions);
  }

  it.each([
    ['two characters are traced', { progress: buildProgressById('AB') }],
    [
      'one of three traced characters is excluded',
      { progress: buildProgressById('ABC'), excludedIds: 'C' },
    ],
    [
      'a round is unfinished',
      { progress: buildProgressById('ABC'), rounds: [buildRound([buildQuestion('ABC')])] },
    ],
  ])('has no effect when %s', (_, stateOptions) => {
    const state = buildState(stateOptions);
    expect(applyActions(state, START)).toBe(state);
  });

  it('gives five questions with three distinct options after a third trace', () => {
    const state = applyActions(buildState({ progress: buildProgressById('AB') }), [
      { type: 'completeTrace', charId: 'C' },
      ...START,
    ]);
    expect(state.rounds[0].questions.map(({ options }) => new Set(options).size)).toEqual([
      3, 3, 3, 3, 3,
    ]);
  });

  it.each([
    ['ABC', 'ABCAB'],
    ['ABCD', 'ABCDA'],
  ])('uses each of %s before repeating', (charIds, expectedIds) => {
    expect(getQuestionIds(buildProgressById(charIds))).toBe(expectedIds);
  });

  it('asks missed, then overdue, then due, then other characters', () => {
    const progress = {
      ...buildProgressById('A', { dueDate: TOMORROW }),
      ...buildProgressById('BC'),
      ...buildProgressById('D', { dueDate: '2026-03-01' }),
      ...buildProgressById('E', { lastMissedDate: YESTERDAY }),
    };
    expect(getQuestionIds(progress)).toBe('EDBCA');
  });

  it('prefers characters that can still gain an unaided day today', () => {
    const progress = {
      ...buildProgressById('ABCDE', { dueDate: TOMORROW, unaidedCorrectDays: [TODAY] }),
      ...buildProgressById('FGHIJ', { dueDate: TOMORROW }),
    };
    expect([...getQuestionIds(progress)].sort().join('')).toBe('FGHIJ');
  });

  it('keeps the newest 100 rounds with unique ids', () => {
    const rounds = Array.from({ length: 100 }, (_, index) =>
      buildRound([], { id: index + 51, finished: true }),
    );

    const state = applyActions(buildState({ progress: buildProgressById('ABC'), rounds }), START);

    expect([state.rounds.length, state.rounds[0].id, state.rounds[99].id]).toEqual([100, 52, 151]);
  });
});

describe('excluding a character during a round', () => {
  function excludeC(tracedIds, rounds) {
    const state = buildState({ progress: buildProgressById(tracedIds), rounds });
    return applyActions(state, [{ type: 'setIncluded', charId: 'C', included: false }]).rounds;
  }

  it('replaces its unanswered question with an unused character', () => {
    const [round] = excludeC('ABCD', [
      buildRound(['ABD', 'CAB', 'BAD'].map((ids) => buildQuestion(ids))),
    ]);
    expect(joinIds(round.questions)).toBe('ADB');
  });

  it('never repeats an adjacent question in the replacement', () => {
    const questions = ['DAB', 'ABD', 'CAB', 'BAD', 'DAB'].map((ids) => buildQuestion(ids));
    const [round] = excludeC('ABCD', [buildRound(questions)]);
    expect(joinIds(round.questions)).toBe('DADBD');
  });

  it('replaces it as a distractor and keeps the hint', () => {
    const [round] = excludeC('ABCD', [
      buildRound([buildQuestion('ACB', { assisted: true, removedOption: 'C' })]),
    ]);
    expect(round.questions).toEqual([buildQuestion('ADB', { assisted: true, removedOption: 'D' })]);
  });

  it('leaves answered and unaffected questions unchanged', () => {
    const rounds = [buildRound([buildQuestion('CAB', { chosen: 'C' }), buildQuestion('ABD')])];
    expect(excludeC('ABCD', rounds)).toBe(rounds);
  });

  it('ends the round with its answered questions when two characters remain', () => {
    const answeredQuestion = buildQuestion('ABC', { chosen: 'A' });
    expect(excludeC('ABC', [buildRound([answeredQuestion, buildQuestion('BAC')])])).toEqual([
      buildRound([answeredQuestion], { finished: true }),
    ]);
  });

  it('removes a round without answers when two characters remain', () => {
    expect(excludeC('ABC', [buildRound([buildQuestion('ABC')])])).toEqual([]);
  });
});
