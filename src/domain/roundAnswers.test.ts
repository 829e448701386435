import {
  applyActions,
  buildProgressById,
  buildQuestion,
  buildRound,
  buildState,
} from '../../test/support/builders';

const HINT = { type: 'requestRoundHint', roundId: 1, questionIndex: 0 };
const ANSWER = { type: 'answerRoundQuestion', roundId: 1, questionIndex: 0, chosenId: 'A' };

function buildRoundState(progressOverrides = {}, stateOptions = {}) {
  const rounds = [buildRound([buildQuestion('ABC'), buildQuestion('BAC')])];
  return buildState({
    progress: buildProgressById('ABC', progressOverrides),
    rounds,
    ...stateOptions,
  });
}

describe('requestRoundHint', () => {
  it.each([
    [0, 'B'],
    [0.99, 'C'],
  ])('removes one incorrect option (random %d)', (value, removedOption) => {
    const state = applyActions(buildRoundState(), [HINT], { random: () => value });
    expect(state.rounds[0].questions[0]).toEqual(
      buildQuestion('ABC', { assisted: true, removedOption }),
    );
  });

  it.each([
    ['a hint', HINT],
    ['the answer', ANSWER],
  ])('has no effect after %s', (_, action) => {
    const state = applyActions(buildRoundState(), [action]);
    expect(applyActions(state, [HINT])).toBe(state);
  });
});

describe('answerRoundQuestion', () => {
  it('updates the round, the attempts and the progress in one transition', () => {
    const state = applyActions(buildRoundState(), [ANSWER]);

    expect(state.rounds).toEqual([
      buildRound([buildQuestion('ABC', { chosen: 'A' }), buildQuestion('BAC')]),
    ]);
    expect(state.attempts).toMatchObject([
      { charId: 'A', source: 'recall_round', correct: true, assisted: false },
    ]);
    expect(state.progress.A.dueDate).toBe('2026-03-13');
  });

  it('stores a hinted answer as assisted', () => {
    expect(applyActions(buildRoundState(), [HINT, ANSWER]).attempts).toMatchObject([
      { correct: true, assisted: true },
    ]);
  });

  it('finishes the round with the last answer', () => {
    const state = applyActions(buildRoundState(), [ANSWER, { ...ANSWER, questionIndex: 1 }]);
    expect(state.rounds[0].finished).toBe(true);
  });

  it.each([
    ['practicing', ['2026-03-01'], false],
    ['practicing', ['2026-03-01', '2026-03-02'], true],
    ['remembered', ['2026-03-01', '2026-03-02', '2026-03-03'], false],
  ])(
    'for a %s character with days %j sets becameRemembered to %s',
    (stage, unaidedCorrectDays, expected) => {
      const state = applyActions(buildRoundState({ stage, unaidedCorrectDays }), [ANSWER]);
      expect(state.rounds[0].questions[0].becameRemembered).toBe(expected);
    },
  );

  it.each([
    ['a repeated answer', [ANSWER], { chosenId: 'B' }],
    ['another roundId', [], { roundId: 2 }],
    ['a later question', [], { questionIndex: 1 }],
    ['a chosenId that is not an option', [], { chosenId: 'T' }],
    ['the option that the hint removed', [HINT], { chosenId: 'B' }],
  ])('has no effect for %s', (_, earlierActions, overrides) => {
    const state = applyActions(buildRoundState(), earlierActions, { random: () => 0 });
    expect(applyActions(state, [{ ...ANSWER, ...overrides }])).toBe(state);
  });

  it('keeps the newest 2,000 attempts with unique ids', () => {
    const attempts = Array.from({ length: 2000 }, (_, index) => ({ id: index + 501 }));

    const state = applyActions(buildRoundState({}, { attempts }), [ANSWER]);

    expect([state.attempts.length, state.attempts[0].id, state.attempts[1999].id]).toEqual([
      2000, 502, 2501,
    ]);
  });

  it('keeps the reference of everything that it does not change', () => {
    const previousState = buildRoundState();

    const state = applyActions(previousState, [ANSWER]);

    expect(state.studySet).toBe(previousState.studySet);
    expect(state.settings).toBe(previousState.settings);
    expect(state.progress.B).toBe(previousState.progress.B);
    expect(state.rounds[0].questions[1]).toBe(previousState.rounds[0].questions[1]);
  });
});
