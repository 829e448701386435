import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { SAMPLE_LEARNERS } from '../../dev/sampleLearners';
import { serializeLearnerState } from '../../dev/serializeLearnerState';
import { findPendingCheck, getNextItem } from '../../src/domain/lesson';
import { toLocalDate } from '../../src/domain/localDate';
import { findUnfinishedRound, getNextQuestionIndex } from '../../src/domain/round';
import { FIXTURE_NOW, openStore } from './storeTestUtils';

function getNextLessonAction({ lesson }) {
  const item = lesson && getNextItem(lesson);
  if (!item) return undefined;
  const { charId } = item;
  const check = findPendingCheck(lesson, charId);
  return check
    ? { type: 'answerCheck', charId, chosenId: check.options[0] }
    : { type: 'completeTrace', charId };
}

function getNextRoundAction({ rounds }) {
  const round = findUnfinishedRound(rounds);
  if (!round) return undefined;
  const questionIndex = getNextQuestionIndex(round);
  const [chosenId] = round.questions[questionIndex].options;
  return { type: 'answerRoundQuestion', roundId: round.id, questionIndex, chosenId };
}

function* generateActions(store, getNextAction) {
  for (let action; (action = getNextAction(store.getState()));) yield action;
}

/** Yields the actions that finish the lesson and then a round. The caller dispatches each one. */
export function* generateSessionActions(store) {
  yield { type: 'openDay' };
  yield* generateActions(store, getNextLessonAction);
  yield { type: 'startRound' };
  yield* generateActions(store, getNextRoundAction);
}

/** Finishes the lesson and a round, and waits for the writes. */
export async function playSession(store) {
  for (const action of generateSessionActions(store)) store.dispatch(action);
  await store.retryStorage();
}

function getSubsets(items) {
  return items.reduce(
    (subsets, item) => [...subsets, ...subsets.map((subset) => [...subset, item])],
    [[]],
  );
}

/**
 * Plays a session of a sample learner, and returns each state that a termination can leave in
 * storage: every subset of every write, with the learner state before and after that write.
 */
export async function recordTerminations(learnerName) {
  const initialState = SAMPLE_LEARNERS[learnerName](toLocalDate(FIXTURE_NOW));
  const storage = createFakeStorage(serializeLearnerState(initialState));
  const store = await openStore(storage);
  const terminations = [];
  for (const action of generateSessionActions(store)) {
    const previousValues = new Map(storage.values);
    const previousState = store.getState();
    const nextState = store.dispatch(action);
    await store.retryStorage();
    const writtenPairs = [...storage.values].filter(
      ([key, value]) => previousValues.get(key) !== value,
    );
    for (const subset of getSubsets(writtenPairs)) {
      terminations.push({
        values: new Map([...previousValues, ...subset]),
        previousState,
        nextState,
      });
    }
  }
  return terminations;
}
