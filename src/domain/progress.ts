import type { Character } from './character';
import type { CharacterProgress, LocalDate, ProgressById, Stage } from './learnerState';
import { addLocalDays, compareLocalDates } from './localDate';

/** Returns a default record for a new character. */
export function getProgress(progressById: ProgressById, charId: string): CharacterProgress {
  return (
    progressById[charId] ?? {
      charId,
      stage: 'new',
      traced: false,
      unaidedCorrectDays: [],
      intervalDays: 0,
      dueDate: null,
      lastReviewed: null,
      lapses: 0,
      lastMissedDate: null,
    }
  );
}

export function setProgress(progressById: ProgressById, progress: CharacterProgress): ProgressById {
  return progressById[progress.charId] === progress
    ? progressById
    : { ...progressById, [progress.charId]: progress };
}

export function isTraced(progressById: ProgressById, charId: string): boolean {
  return progressById[charId]?.traced ?? false;
}

export function countStages(
  progressById: ProgressById,
  characters: readonly Character[],
): Record<Stage, number> {
  const counts = { new: 0, introduced: 0, practicing: 0, remembered: 0 };
  for (const { id } of characters) {
    counts[getProgress(progressById, id).stage] += 1;
  }
  return counts;
}

/** Only the first trace schedules a review. After a later one, the Meaning Check does. */
export function applyTrace(progress: CharacterProgress, today: LocalDate): CharacterProgress {
  if (!progress.traced) {
    return {
      ...progress,
      stage: 'introduced',
      traced: true,
      intervalDays: 1,
      dueDate: addLocalDays(today, 1),
      lastReviewed: today,
    };
  }
  return progress.stage === 'introduced' ? { ...progress, stage: 'practicing' } : progress;
}

/** Returns the traced characters, latest `lastReviewed` first. */
export function getRecentIds(progressById: ProgressById): string[] {
  const getDate = ({ lastReviewed }: CharacterProgress): string => lastReviewed ?? '';
  return Object.values(progressById)
    .filter(({ traced }) => traced)
    .sort((first, second) => compareLocalDates(getDate(second), getDate(first)))
    .map(({ charId }) => charId);
}

export function hasBecomeRemembered(
  previousProgress: ProgressById,
  nextProgress: ProgressById,
  charId: string,
): boolean {
  const previousStage = getProgress(previousProgress, charId).stage;
  return previousStage !== 'remembered' && getProgress(nextProgress, charId).stage === 'remembered';
}
