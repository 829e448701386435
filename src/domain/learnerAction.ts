import type { Character } from './character';
import type { LocalDate, Settings } from './learnerState';

/** Returns a number in [0, 1). */
export type RandomSource = () => number;

/** Everything that a transition reads besides the learner state. */
export interface TransitionContext {
  characters: readonly Character[];
  today: LocalDate;
  /** ISO 8601 date and time. */
  timestamp: string;
  random: RandomSource;
}

export type LearnerAction =
  /** Stores the first-run choices and builds the first lesson. */
  | { type: 'completeOnboarding'; choices: Pick<Settings, 'level' | 'focus' | 'guideStyle'> }
  /** Builds the lesson for `today`, unless the stored lesson still applies. */
  | { type: 'openDay' }
  /** Leaves the current lesson unchanged. */
  | { type: 'updateSettings'; changes: Partial<Omit<Settings, 'onboarded'>> }
  /** Changes the level or focus, and fills a short or empty lesson with the new candidates. */
  | { type: 'widenLesson'; changes: Partial<Pick<Settings, 'level' | 'focus'>> }
  | { type: 'addExtraItem' }
  /** Introduces a new character, or opens a pending check for one that was traced before. */
  | { type: 'completeTrace'; charId: string }
  | { type: 'requestCheckHint'; charId: string }
  | { type: 'answerCheck'; charId: string; chosenId: string }
  /** Has no effect while a round is unfinished. */
  | { type: 'startRound' }
  | { type: 'requestRoundHint'; roundId: number; questionIndex: number }
  | { type: 'answerRoundQuestion'; roundId: number; questionIndex: number; chosenId: string }
  | { type: 'setIncluded'; charId: string; included: boolean }
  /** `toIndex` counts the included characters only. */
  | { type: 'moveCharacter'; charId: string; toIndex: number }
  | { type: 'resetProgress' };
