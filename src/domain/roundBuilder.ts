import type { Character } from './character';
import { appendRecord, getNextId, MAX_ROUND_COUNT } from './history';
import type { RandomSource, TransitionContext } from './learnerAction';
import type { LearnerState, RecallQuestion } from './learnerState';
import { createOptionPool, repairOptions, selectOptions, type OptionPool } from './options';
import { getProgress } from './progress';
import { shuffleItems } from './random';
import { getDueIds } from './reviews';
import {
  findUnfinishedRound,
  isAnswered,
  MIN_ROUND_CHARACTER_COUNT,
  setRoundQuestions,
} from './round';

const ROUND_QUESTION_COUNT = 5;

/** The questions of a round, with `undefined` where one has to be created. */
type QuestionSlots = readonly (RecallQuestion | undefined)[];

export function startRound(state: LearnerState, context: TransitionContext): LearnerState {
  const pool = createOptionPool(state, context.characters);
  if (findUnfinishedRound(state.rounds) || pool.traced.length < MIN_ROUND_CHARACTER_COUNT) {
    return state;
  }
  const emptySlots = Array.from({ length: ROUND_QUESTION_COUNT }, () => undefined);
  const round = {
    id: getNextId(state.rounds),
    startedAt: context.timestamp,
    questions: fillSlots(emptySlots, state, pool, context),
    finished: false,
  };
  return { ...state, rounds: appendRecord(state.rounds, round, MAX_ROUND_COUNT) };
}

/**
 * Replaces the excluded and unknown characters in the unanswered questions. When too few characters
 * remain, the round ends with its answered questions, or is removed if it has none.
 */
export function repairRound(state: LearnerState, context: TransitionContext): LearnerState {
  const round = findUnfinishedRound(state.rounds);
  if (!round) {
    return state;
  }
  const pool = createOptionPool(state, context.characters);
  if (pool.traced.length < MIN_ROUND_CHARACTER_COUNT || round.questions.every(isAnswered)) {
    const answeredQuestions = round.questions.filter(isAnswered);
    return answeredQuestions.length > 0
      ? setRoundQuestions(state, round, answeredQuestions)
      : { ...state, rounds: state.rounds.slice(0, -1) };
  }

  const slots = round.questions.map((question) =>
    isAnswered(question) ? question : repairQuestion(question, pool, context.random),
  );
  return slots.every((slot, index) => slot === round.questions[index])
    ? state
    : setRoundQuestions(state, round, fillSlots(slots, state, pool, context));
}

/** Returns `undefined` when `question` cannot be asked any more. */
function repairQuestion(
  question: RecallQuestion,
  pool: OptionPool,
  random: RandomSource,
): RecallQuestion | undefined {
  const options = repairOptions(question, pool, random);
  if (!options || !pool.traced.some(({ id }) => id === question.charId)) {
    return undefined;
  }
  if (options === question.options) {
    return question;
  }
  const removedIndex = question.options.findIndex((id) => id === question.removedOption);
  return { ...question, options, removedOption: options[removedIndex] ?? null };
}

function fillSlots(
  slots: QuestionSlots,
  state: LearnerState,
  pool: OptionPool,
  context: TransitionContext,
): RecallQuestion[] {
  const candidates = rankCandidates(state, pool, context);
  const questions = [...slots];
  return slots.map((_, index) => {
    questions[index] ??= createQuestion(
      selectTarget(candidates, questions, index),
      pool,
      context.random,
    );
    return questions[index];
  });
}

/** Due characters come first, then those that can still gain an unaided day, then the others. */
function rankCandidates(
  state: LearnerState,
  pool: OptionPool,
  { characters, today, random }: TransitionContext,
): Character[] {
  const dueIds = getDueIds(state, characters, today);
  const dueRanks = new Map(dueIds.map((id, rank) => [id, rank]));
  const getNotDueRank = (id: string): number =>
    dueIds.length + (getProgress(state.progress, id).unaidedCorrectDays.includes(today) ? 1 : 0);
  return shuffleItems(pool.traced, random)
    .map((character) => ({
      character,
      rank: dueRanks.get(character.id) ?? getNotDueRank(character.id),
    }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ character }) => character);
}

/** Returns the first of the least used `candidates` that no question adjacent to `index` asks. */
function selectTarget(
  candidates: readonly Character[],
  slots: QuestionSlots,
  index: number,
): Character {
  const countUses = ({ id }: Character): number =>
    slots.filter((slot) => slot?.charId === id).length;
  return (
    candidates
      // The other slots use at most four candidates, so the first five include the result.
      .slice(0, ROUND_QUESTION_COUNT)
      .filter(({ id }) => id !== slots[index - 1]?.charId && id !== slots[index + 1]?.charId)
      .reduce((best, candidate) => (countUses(candidate) < countUses(best) ? candidate : best))
  );
}

function createQuestion(target: Character, pool: OptionPool, random: RandomSource): RecallQuestion {
  return {
    charId: target.id,
    options: selectOptions(target, pool, random),
    chosen: null,
    correct: false,
    assisted: false,
    removedOption: null,
    becameRemembered: false,
  };
}
