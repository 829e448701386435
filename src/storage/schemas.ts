import * as z from 'zod/mini';

import { CHARACTER_THEMES, LEVELS } from '../domain/character';
import {
  GUIDE_STYLES,
  STAGES,
  type Attempt,
  type CharacterProgress,
  type LessonItem,
  type PendingCheck,
  type RecallQuestion,
  type RecallRound,
  type Settings,
  type StudySetEntry,
} from '../domain/learnerState';

const OPTION_COUNT = 3;

export const localDateSchema = z.iso.date();
export const countSchema = z.int().check(z.nonnegative());
const timestampSchema = z.iso.datetime({ offset: true });
const optionsSchema = z.array(z.string()).check(z.length(OPTION_COUNT));

function hasCorrectOption({ charId, options }: Pick<PendingCheck, 'charId' | 'options'>): boolean {
  return options.includes(charId);
}

export const envelopeSchema = z.object({ version: z.int().check(z.positive()), data: z.unknown() });

export const progressSchema: z.ZodMiniType<CharacterProgress> = z.object({
  charId: z.string(),
  stage: z.enum(STAGES),
  traced: z.boolean(),
  unaidedCorrectDays: z.array(localDateSchema),
  intervalDays: countSchema,
  dueDate: z.nullable(localDateSchema),
  lastReviewed: z.nullable(localDateSchema),
  lapses: countSchema,
  lastMissedDate: z.nullable(localDateSchema),
});

export const studySetEntrySchema: z.ZodMiniType<StudySetEntry> = z.object({
  charId: z.string(),
  included: z.boolean(),
  userOrder: z.int(),
});

export const lessonItemSchema: z.ZodMiniType<LessonItem> = z.object({
  charId: z.string(),
  kind: z.enum(['new', 'review']),
  done: z.boolean(),
});

export const pendingCheckSchema: z.ZodMiniType<PendingCheck> = z
  .object({ charId: z.string(), options: optionsSchema, assisted: z.boolean() })
  .check(z.refine(hasCorrectOption));

export const attemptSchema: z.ZodMiniType<Attempt> = z.object({
  id: countSchema,
  charId: z.string(),
  at: timestampSchema,
  source: z.enum(['meaning_check', 'recall_round']),
  correct: z.boolean(),
  assisted: z.boolean(),
});

const questionSchema: z.ZodMiniType<RecallQuestion> = z
  .object({
    charId: z.string(),
    options: optionsSchema,
    chosen: z.nullable(z.string()),
    correct: z.boolean(),
    assisted: z.boolean(),
    removedOption: z.nullable(z.string()),
    becameRemembered: z.boolean(),
  })
  .check(z.refine(hasCorrectOption));

export const roundSchema: z.ZodMiniType<RecallRound> = z
  .object({
    id: countSchema,
    startedAt: timestampSchema,
    questions: z.array(questionSchema),
    finished: z.boolean(),
  })
  // An unfinished round without an open question could never finish, and would block new rounds.
  .check(z.refine((round) => round.finished || round.questions.some(({ chosen }) => !chosen)));

/** Settings are validated field by field, so that one invalid field leaves the others. */
export const settingsFieldSchemas: { [Field in keyof Settings]: z.ZodMiniType<Settings[Field]> } = {
  level: z.literal(LEVELS),
  focus: z.enum(['all', ...CHARACTER_THEMES]),
  guideStyle: z.enum(GUIDE_STYLES),
  reminderOn: z.boolean(),
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  onboarded: z.boolean(),
};
