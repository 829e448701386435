// Metro does not tree-shake, and every zod 4 entry point bundles all locales: 440 KB more bytecode.
import { z } from 'zod/v3';

import { CHARACTER_THEMES, type Level, LEVELS } from '../domain/character';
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
import { OPTION_COUNT } from '../domain/options';

const integerSchema = z.number().int().safe();
export const localDateSchema = z.string().date();
export const countSchema = integerSchema.nonnegative();
/** The same check as `datetime()`, which would compile its pattern again for each of 2,000 attempts. */
const timestampSchema = z.string().regex(z.datetimeRegex({ offset: true }));
const optionsSchema = z.array(z.string()).length(OPTION_COUNT);

function hasCorrectOption({ charId, options }: Pick<PendingCheck, 'charId' | 'options'>): boolean {
  return options.includes(charId);
}

export const envelopeSchema = z.object({ version: integerSchema.positive(), data: z.unknown() });

export const progressSchema: z.ZodType<CharacterProgress> = z.object({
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

export const studySetEntrySchema: z.ZodType<StudySetEntry> = z.object({
  charId: z.string(),
  included: z.boolean(),
  userOrder: integerSchema,
});

export const lessonItemSchema: z.ZodType<LessonItem> = z.object({
  charId: z.string(),
  kind: z.enum(['new', 'review']),
  done: z.boolean(),
});

export const pendingCheckSchema: z.ZodType<PendingCheck> = z
  .object({ charId: z.string(), options: optionsSchema, assisted: z.boolean() })
  .refine(hasCorrectOption);

export const attemptSchema: z.ZodType<Attempt> = z.object({
  id: countSchema,
  charId: z.string(),
  at: timestampSchema,
  source: z.enum(['meaning_check', 'recall_round']),
  correct: z.boolean(),
  assisted: z.boolean(),
});

const questionSchema: z.ZodType<RecallQuestion> = z
  .object({
    charId: z.string(),
    options: optionsSchema,
    chosen: z.nullable(z.string()),
    correct: z.boolean(),
    assisted: z.boolean(),
    removedOption: z.nullable(z.string()),
    becameRemembered: z.boolean(),
  })
  .refine(hasCorrectOption);

export const roundSchema: z.ZodType<RecallRound> = z
  .object({
    id: countSchema,
    startedAt: timestampSchema,
    questions: z.array(questionSchema),
    finished: z.boolean(),
  })
  // An unfinished round without an open question could never finish, and would block new rounds.
  .refine((round) => round.finished || round.questions.some(({ chosen }) => !chosen));

/** Settings are validated field by field, so that one invalid field leaves the others. */
export const settingsFieldSchemas: { [Field in keyof Settings]: z.ZodType<Settings[Field]> } = {
  level: z.custom<Level>((value) => LEVELS.some((level) => level === value)),
  focus: z.enum(['all', ...CHARACTER_THEMES]),
  guideStyle: z.enum(GUIDE_STYLES),
  reminderOn: z.boolean(),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  onboarded: z.boolean(),
};
