import type { CharacterTheme, Level } from './character';

/** A local calendar date as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

export const STAGES = ['new', 'introduced', 'practicing', 'remembered'] as const;
export type Stage = (typeof STAGES)[number];

export const GUIDE_STYLES = ['full', 'light'] as const;
export type GuideStyle = (typeof GUIDE_STYLES)[number];

export type Focus = 'all' | CharacterTheme;

export interface CharacterProgress {
  charId: string;
  stage: Stage;
  traced: boolean;
  unaidedCorrectDays: readonly LocalDate[];
  intervalDays: number;
  dueDate: LocalDate | null;
  lastReviewed: LocalDate | null;
  lapses: number;
  /** Set by an incorrect answer, and shown as "Needs review". */
  lastMissedDate: LocalDate | null;
}

/** Keyed by `charId`. A character without a record is new. */
export type ProgressById = Readonly<Record<string, CharacterProgress>>;

export interface StudySetEntry {
  charId: string;
  included: boolean;
  userOrder: number;
}

export interface StudySet {
  /** A character without an entry is included. */
  entries: readonly StudySetEntry[];
  hasCustomOrder: boolean;
}

export interface LessonItem {
  charId: string;
  kind: 'new' | 'review';
  done: boolean;
}

/** A Meaning Check whose trace is complete and whose answer is outstanding. */
export interface PendingCheck {
  charId: string;
  /** Three character ids, whose meanings are the choices. */
  options: readonly string[];
  assisted: boolean;
}

export interface DailyLesson {
  date: LocalDate;
  /** The daily items, followed by the `extraCount` items that "Keep going" added. */
  items: readonly LessonItem[];
  extraCount: number;
  /** At most one for each character, which need not be in `items`. */
  pendingChecks: readonly PendingCheck[];
}

export interface Attempt {
  id: number;
  charId: string;
  /** ISO 8601 date and time. */
  at: string;
  source: 'meaning_check' | 'recall_round';
  correct: boolean;
  assisted: boolean;
}

export interface RecallQuestion {
  charId: string;
  /** Three character ids. */
  options: readonly string[];
  chosen: string | null;
  correct: boolean;
  assisted: boolean;
  /** The incorrect option that the hint removed. */
  removedOption: string | null;
  /** Whether this answer moved the character to the remembered stage. */
  becameRemembered: boolean;
}

export interface RecallRound {
  id: number;
  /** ISO 8601 date and time. */
  startedAt: string;
  questions: readonly RecallQuestion[];
  finished: boolean;
}

export interface Settings {
  level: Level;
  focus: Focus;
  guideStyle: GuideStyle;
  reminderOn: boolean;
  /** `HH:MM`, 24-hour. */
  reminderTime: string;
  onboarded: boolean;
}

/** One property for each stored collection. */
export interface LearnerState {
  progress: ProgressById;
  studySet: StudySet;
  lesson: DailyLesson | null;
  attempts: readonly Attempt[];
  rounds: readonly RecallRound[];
  settings: Settings;
}

export const INITIAL_LEARNER_STATE: LearnerState = {
  progress: {},
  studySet: { entries: [], hasCustomOrder: false },
  lesson: null,
  attempts: [],
  rounds: [],
  settings: {
    level: 1,
    focus: 'all',
    guideStyle: 'full',
    reminderOn: false,
    reminderTime: '19:00',
    onboarded: false,
  },
};
