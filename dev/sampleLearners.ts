import { characters } from '../src/data/catalog';
import type { Character } from '../src/domain/character';
import { MAX_ATTEMPT_COUNT, MAX_ROUND_COUNT } from '../src/domain/history';
import {
  INITIAL_LEARNER_STATE,
  type Attempt,
  type CharacterProgress,
  type LearnerState,
  type LocalDate,
  type ProgressById,
  type Settings,
} from '../src/domain/learnerState';
import { LESSON_SIZE } from '../src/domain/lesson';
import { addLocalDays, parseLocalDate } from '../src/domain/localDate';
import { applyTrace, getProgress } from '../src/domain/progress';
import { applyAnswer, MAX_UNAIDED_DAY_COUNT } from '../src/domain/spacing';
import { matchesFocus } from '../src/domain/studySet';
import { SimulatedLearner } from './simulation';

const SEED = 1;

const BEGINNER_NATURE_CHARACTERS = characters.filter(
  (character) => character.level === 1 && matchesFocus(character, 'nature'),
);

export const SAMPLE_LEARNERS: Record<string, (today: LocalDate) => LearnerState> = {
  /** Day one, at 0/5. */
  onboarded: (today) => createLearner(today).state,
  /** Day one, at 2/5: too few characters for a round. */
  twoTraced: (today) => createLearner(today).completeItems(2).state,
  /** Week three, at 2/5 before a review. All stages, one needs review, two are excluded. */
  inProgress: (today) => createThirdWeekLearner(today).state,
  /** At 5/5, with more characters due. */
  lessonDone: (today) => createThirdWeekLearner(today).completeItems().state,
  /** At 4/5, before a new character. */
  lastItem: (today) => createThirdWeekLearner(today).completeItems(2).state,
  /** At 2/5, between the trace of the third item and its check. */
  pendingCheck: (today) => createThirdWeekLearner(today).traceNextItem().state,
  /** At 0/5. All five traced characters are due and have two unaided days. */
  almostRemembered: (today) =>
    createLearner(addLocalDays(today, -12))
      .completeItems()
      .advanceDays(1)
      .playRound()
      .advanceDays(3)
      .playRound()
      .advanceDays(8).state,
  /** At 5/5, with two questions of a round answered. */
  unfinishedRound: (today) => createThirdWeekLearner(today).completeItems().playRound(2).state,
  /** At 2/3, before the last new character of the level and focus. */
  shortLesson: (today) => {
    const progress = createNotDueProgress(BEGINNER_NATURE_CHARACTERS.slice(0, -3), today);
    return createLearner(today, { focus: 'nature' }, { progress }).completeItems(2).state;
  },
  /** The level and focus have no new character, and nothing is due. */
  emptyLesson: (today) => {
    const progress = createNotDueProgress(BEGINNER_NATURE_CHARACTERS, today);
    return createLearner(today, { focus: 'nature' }, { progress }).state;
  },
  allExcluded: (today) => {
    const entries = characters.map(({ id, catalogOrder }) => ({
      charId: id,
      included: false,
      userOrder: catalogOrder,
    }));
    return createLearner(today, {}, { studySet: { entries, hasCustomOrder: false } }).state;
  },
  /** At 5/5, with every character traced and nothing due. */
  allTraced: (today) => {
    const progress = createNotDueProgress(characters.slice(0, -LESSON_SIZE), today);
    return createLearner(today, { level: 3 }, { progress }).completeItems().state;
  },
  /** Day one, at 0/5. */
  lightGuides: (today) => createLearner(today, { guideStyle: 'light' }).state,
  /** At 0/5, with every stored collection at its largest size. */
  tenYears: (today) => createTenYearLearner(today).state,
};

function createLearner(
  startDate: LocalDate,
  choices: Partial<Pick<Settings, 'level' | 'focus' | 'guideStyle'>> = {},
  collections: Partial<LearnerState> = {},
): SimulatedLearner {
  return new SimulatedLearner(startDate, SEED, {
    ...INITIAL_LEARNER_STATE,
    ...collections,
  }).dispatch({
    type: 'completeOnboarding',
    choices: { level: 1, focus: 'all', guideStyle: 'full', ...choices },
  });
}

function createThirdWeekLearner(today: LocalDate): SimulatedLearner {
  const learner = createLearner(addLocalDays(today, -20));
  while (learner.today < today) {
    learner.completeItems().advanceDays(1).completeItems().playRound().advanceDays(1);
  }
  for (const { id } of characters.slice(6, 8)) {
    learner.dispatch({ type: 'setIncluded', charId: id, included: false });
  }
  learner.completeItems(1);
  learner.accuracy = 0;
  learner.completeItems(1);
  learner.accuracy = 1;
  return learner;
}

/** Replays only the last days, on top of a history that is constructed to save time. */
function createTenYearLearner(today: LocalDate): SimulatedLearner {
  const startDate = addLocalDays(today, -MAX_ROUND_COUNT);
  const intervalDays = 60;
  const progress = createProgress(characters, intervalDays, (dayOffset) =>
    Array.from({ length: MAX_UNAIDED_DAY_COUNT + 1 }, (_, index) =>
      addLocalDays(startDate, (index - MAX_UNAIDED_DAY_COUNT) * intervalDays - dayOffset),
    ),
  );
  const at = parseLocalDate(startDate).toISOString();
  const attempts = Array.from({ length: MAX_ATTEMPT_COUNT }, (_, index): Attempt => ({
    id: 30_000 + index,
    charId: characters[index % characters.length]!.id,
    at,
    source: 'meaning_check',
    correct: true,
    assisted: false,
  }));

  const learner = createLearner(startDate, { level: 3 }, { progress, attempts });
  learner.dispatch({ type: 'moveCharacter', charId: characters[0]!.id, toIndex: 0 });
  while (learner.today < today) {
    learner.playRound().advanceDays(1);
  }
  return learner;
}

/** Gives each character two unaided days and a `dueDate` from two to seven days after `today`. */
function createNotDueProgress(studied: readonly Character[], today: LocalDate): ProgressById {
  return createProgress(studied, 6, (dayOffset) =>
    [-5, -4, -1].map((dayCount) => addLocalDays(today, dayCount - dayOffset)),
  );
}

/**
 * Spreads `studied` over `scheduleCount` schedules. `getDates` returns the date of the first trace,
 * then the dates of the correct answers.
 */
function createProgress(
  studied: readonly Character[],
  scheduleCount: number,
  getDates: (dayOffset: number) => LocalDate[],
): ProgressById {
  const records = Array.from({ length: scheduleCount }, (_, dayOffset) =>
    getDates(dayOffset).reduce(replayDate, getProgress({}, '')),
  );
  return Object.fromEntries(
    studied.map(({ id }, index) => [id, { ...records[index % scheduleCount]!, charId: id }]),
  );
}

function replayDate(progress: CharacterProgress, date: LocalDate): CharacterProgress {
  return progress.traced
    ? applyAnswer(progress, { correct: true, assisted: false }, date)
    : applyTrace(progress, date);
}
