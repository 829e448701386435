import type { DailyLesson, ProgressById } from './learnerState';
import { findPendingCheck } from './lesson';
import { isTraced } from './progress';

export type MaskReason = 'untraced' | 'pendingCheck';

/** Returns why the character's meaning, pinyin and audio are masked, or null if they are not. */
export function getMaskReason(
  progressById: ProgressById,
  lesson: DailyLesson | null,
  charId: string,
): MaskReason | null {
  if (!isTraced(progressById, charId)) return 'untraced';
  return findPendingCheck(lesson, charId) ? 'pendingCheck' : null;
}
