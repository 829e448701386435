import type { ColorName } from '../../lib/tokens';
import type { IconName } from '../ui/Icon';

/** An answered Meaning Check or recall question. */
export interface AnsweredQuestion {
  charId: string;
  chosenId: string;
  assisted: boolean;
  becameRemembered: boolean;
}

export const ASSISTED_NOTE = 'This answer counts as assisted.';

export type Outcome = 'correct' | 'assisted' | 'incorrect';

export const OUTCOMES: Record<Outcome, { label: string; icon: IconName; color: ColorName }> = {
  correct: { label: 'Correct', icon: 'checkmark-circle', color: 'accentTextColor' },
  assisted: { label: 'Correct, with a hint', icon: 'bulb', color: 'warningTextColor' },
  incorrect: { label: 'Not quite', icon: 'close-circle', color: 'errorTextColor' },
};

export function getOutcome(isCorrect: boolean, isAssisted: boolean): Outcome {
  if (!isCorrect) return 'incorrect';
  return isAssisted ? 'assisted' : 'correct';
}
