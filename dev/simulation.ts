import { setHours } from 'date-fns/setHours';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import { characters } from '../src/data/catalog';
import type { LearnerAction, RandomSource, TransitionContext } from '../src/domain/learnerAction';
import {
  INITIAL_LEARNER_STATE,
  type LearnerState,
  type LocalDate,
  type PendingCheck,
} from '../src/domain/learnerState';
import { findPendingCheck, getNextItem, LESSON_SIZE } from '../src/domain/lesson';
import { addLocalDays, parseLocalDate } from '../src/domain/localDate';
import { countStages } from '../src/domain/progress';
import { findUnfinishedRound, getNextQuestionIndex } from '../src/domain/round';
import { applyAction } from '../src/domain/transitions';

export const SIMULATION_DAY_COUNT = 365;
export const SIMULATION_ACCURACY = 0.875;
export const SIMULATION_SEEDS = Array.from({ length: 30 }, (_, index) => index + 1);

const SIMULATION_START_DATE = '2026-01-01';
const STUDY_HOUR = 8;

export type Routine = 'lesson' | 'lessonAndRound';

export function createSeededRandom(seed: number): RandomSource {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** Drives the real transitions with the actions that the screens dispatch. It uses no hints. */
export class SimulatedLearner {
  /** The probability of a correct answer. */
  accuracy = 1;
  state: LearnerState;
  private context: TransitionContext;

  constructor(today: LocalDate, seed: number, state = INITIAL_LEARNER_STATE) {
    this.state = state;
    this.context = createContext(today, createSeededRandom(seed));
  }

  get today(): LocalDate {
    return this.context.today;
  }

  dispatch(action: LearnerAction): this {
    this.state = applyAction(this.state, action, this.context);
    return this;
  }

  /** Moves the date forward by `dayCount` and opens that day. */
  advanceDays(dayCount: number): this {
    this.context = createContext(addLocalDays(this.today, dayCount), this.context.random);
    return this.dispatch({ type: 'openDay' });
  }

  /** Traces the next lesson item and leaves its check, if it has one, unanswered. */
  traceNextItem(): this {
    const item = this.state.lesson && getNextItem(this.state.lesson);
    return item ? this.dispatch({ type: 'completeTrace', charId: item.charId }) : this;
  }

  /** Finishes up to `itemCount` lesson items. */
  completeItems(itemCount = LESSON_SIZE): this {
    const items = this.state.lesson?.items.filter(({ done }) => !done) ?? [];
    for (const { charId } of items.slice(0, itemCount)) {
      this.dispatch({ type: 'completeTrace', charId });
      const check = findPendingCheck(this.state.lesson, charId);
      if (check) {
        this.dispatch({ type: 'answerCheck', charId, chosenId: this.chooseOption(check) });
      }
    }
    return this;
  }

  /** Starts or resumes a round and answers up to `questionCount` questions. */
  playRound(questionCount = Infinity): this {
    const round = findUnfinishedRound(this.dispatch({ type: 'startRound' }).state.rounds);
    if (!round) {
      return this;
    }
    const startIndex = getNextQuestionIndex(round);
    round.questions.slice(startIndex, startIndex + questionCount).forEach((question, offset) => {
      this.dispatch({
        type: 'answerRoundQuestion',
        roundId: round.id,
        questionIndex: startIndex + offset,
        chosenId: this.chooseOption(question),
      });
    });
    return this;
  }

  private chooseOption({ charId, options }: Pick<PendingCheck, 'charId' | 'options'>): string {
    return this.context.random() < this.accuracy ? charId : options.find((id) => id !== charId)!;
  }
}

export interface SimulatedDay {
  /** Starts at 1. */
  dayNumber: number;
  date: LocalDate;
  /** The state after the routine of the day. */
  state: LearnerState;
}

/** Yields each day of a learner for whom all characters are eligible. */
export function* simulateDays(routine: Routine, seed: number): Generator<SimulatedDay> {
  const learner = new SimulatedLearner(SIMULATION_START_DATE, seed).dispatch({
    type: 'completeOnboarding',
    choices: { level: 3, focus: 'all', guideStyle: 'full' },
  });
  learner.accuracy = SIMULATION_ACCURACY;
  for (let dayNumber = 1; dayNumber <= SIMULATION_DAY_COUNT; dayNumber += 1) {
    learner.completeItems();
    if (routine === 'lessonAndRound') {
      learner.playRound();
    }
    yield { dayNumber, date: learner.today, state: learner.state };
    learner.advanceDays(1);
  }
}

/** Returns the first `dayNumber` with `rememberedCount` remembered characters, or `Infinity`. */
export function findMilestoneDay(days: Iterable<SimulatedDay>, rememberedCount: number): number {
  for (const { dayNumber, state } of days) {
    if (countStages(state.progress, characters).remembered >= rememberedCount) {
      return dayNumber;
    }
  }
  return Infinity;
}

export function getMedian(values: readonly number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const middleIndex = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middleIndex)]! + sorted[Math.ceil(middleIndex)]!) / 2;
}

function createContext(today: LocalDate, random: RandomSource): TransitionContext {
  const timestamp = setHours(parseLocalDate(today), STUDY_HOUR).toISOString();
  return { characters, today, timestamp, random };
}
