import { z } from 'zod/v3';

import {
  INITIAL_LEARNER_STATE,
  type DailyLesson,
  type LearnerState,
  type ProgressById,
  type RecallRound,
  type Settings,
  type StudySet,
} from '../domain/learnerState';
import type { CollectionName } from './collections';
import {
  attemptSchema,
  countSchema,
  lessonItemSchema,
  localDateSchema,
  pendingCheckSchema,
  progressSchema,
  roundSchema,
  settingsFieldSchemas,
  studySetEntrySchema,
} from './schemas';

export interface ParseContext {
  isKnownId(charId: string): boolean;
  /** Called whenever a stored record or field is discarded. */
  reportDamage(): void;
}

const arraySchema = z.custom<unknown[]>(Array.isArray);
const objectSchema = z.record(z.string(), z.unknown());

function parseOrDefault<Value>(
  schema: z.ZodType<Value>,
  data: unknown,
  defaultValue: Value,
  context: ParseContext,
): Value {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  context.reportDamage();
  return defaultValue;
}

/** Returns the valid records of an array. */
function parseRecords<Value>(
  schema: z.ZodType<Value>,
  data: unknown,
  context: ParseContext,
): Value[] {
  return parseOrDefault(arraySchema, data, [], context)
    .map((record) => parseOrDefault<Value | null>(schema, record, null, context))
    .filter((record) => record !== null);
}

function parseProgress(data: unknown, context: ParseContext): ProgressById {
  const records = parseRecords(progressSchema, data, context);
  return Object.fromEntries(records.map((record) => [record.charId, record]));
}

function parseStudySet(data: unknown, context: ParseContext): StudySet {
  const fields = parseOrDefault(objectSchema, data, {}, context);
  return {
    entries: parseRecords(studySetEntrySchema, fields.entries, context),
    hasCustomOrder: parseOrDefault(z.boolean(), fields.hasCustomOrder, false, context),
  };
}

function parseLesson(data: unknown, context: ParseContext): DailyLesson | null {
  if (data === null) return null;
  const fields = parseOrDefault(objectSchema, data, {}, context);
  const date = parseOrDefault<string | null>(localDateSchema, fields.date, null, context);
  const storedItems = parseOrDefault<unknown[] | null>(arraySchema, fields.items, null, context);
  if (date === null || storedItems === null) return null;

  const itemSchema = lessonItemSchema.refine(({ charId }) => context.isKnownId(charId));
  const checkSchema = pendingCheckSchema.refine(({ options }) => options.every(context.isKnownId));
  // The two parts are parsed separately, so that extraCount stays true when an item is discarded.
  const dailyCount =
    storedItems.length - parseOrDefault(countSchema, fields.extraCount, 0, context);
  const dailyItems = parseRecords(itemSchema, storedItems.slice(0, dailyCount), context);
  const extraItems = parseRecords(itemSchema, storedItems.slice(dailyCount), context);
  return {
    date,
    items: [...dailyItems, ...extraItems],
    extraCount: extraItems.length,
    pendingChecks: parseRecords(checkSchema, fields.pendingChecks, context),
  };
}

function parseRounds(data: unknown, context: ParseContext): RecallRound[] {
  const hasKnownIds = ({ questions }: RecallRound): boolean =>
    questions.every(
      ({ options, chosen }) =>
        options.every(context.isKnownId) && (!chosen || context.isKnownId(chosen)),
    );
  const schema = roundSchema.refine((round) => round.finished || hasKnownIds(round));
  return parseRecords(schema, data, context);
}

function parseSettings(data: unknown, context: ParseContext): Settings {
  const fields = parseOrDefault(objectSchema, data, {}, context);
  const defaults = INITIAL_LEARNER_STATE.settings;
  const parseField = <Field extends keyof Settings>(field: Field): Settings[Field] =>
    parseOrDefault(settingsFieldSchemas[field], fields[field], defaults[field], context);
  return {
    level: parseField('level'),
    focus: parseField('focus'),
    guideStyle: parseField('guideStyle'),
    reminderOn: parseField('reminderOn'),
    reminderTime: parseField('reminderTime'),
    onboarded: parseField('onboarded'),
  };
}

const PARSERS: {
  [Name in CollectionName]: (data: unknown, context: ParseContext) => LearnerState[Name];
} = {
  progress: parseProgress,
  studySet: parseStudySet,
  lesson: parseLesson,
  attempts: (data, context) => parseRecords(attemptSchema, data, context),
  rounds: parseRounds,
  settings: parseSettings,
};

/** Returns the valid part of an envelope's `data`. */
export function parseCollection<Name extends CollectionName>(
  name: Name,
  data: unknown,
  context: ParseContext,
): LearnerState[Name] {
  return PARSERS[name](data, context);
}
