import type { Level } from '../domain/character';
import type { Focus, GuideStyle, Stage } from '../domain/learnerState';
import type { MaskReason } from '../domain/masking';

export const LEVEL_LABELS: Record<Level, string> = {
  1: 'Beginner',
  2: 'Intermediate',
  3: 'Advanced',
};

export const LEVEL_DESCRIPTIONS: Record<Level, string> = {
  1: '1 to 5 strokes',
  2: '6 to 8 strokes',
  3: '9 or more strokes',
};

export const FOCUS_LABELS: Record<Focus, string> = {
  all: 'Everything',
  essentials: 'Everyday essentials',
  numbers_time: 'Numbers & time',
  people_family: 'People & family',
  nature: 'Nature',
};

export const GUIDE_STYLE_LABELS: Record<GuideStyle, string> = {
  full: 'Full guides',
  light: 'Light hints',
};

export const STAGE_LABELS: Record<Stage, string> = {
  new: 'New',
  introduced: 'Introduced',
  practicing: 'Practicing',
  remembered: 'Remembered',
};

export const MASK_LABELS: Record<MaskReason, string> = {
  untraced: 'Trace to unlock',
  pendingCheck: 'Answer to unlock',
};
