import type { ReactElement } from 'react';

import { CHARACTER_THEMES, type Level, LEVELS } from '../domain/character';
import type { Focus } from '../domain/learnerState';
import { FOCUS_LABELS, LEVEL_DESCRIPTIONS, LEVEL_LABELS } from '../lib/labels';
import { PickerRow } from './ui/PickerRow';

interface ChoiceRowProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

const LEVEL_OPTIONS = LEVELS.map((level) => ({
  value: level,
  label: LEVEL_LABELS[level],
  description: LEVEL_DESCRIPTIONS[level],
}));

export const FOCUS_OPTIONS = (['all', ...CHARACTER_THEMES] as const).map((focus) => ({
  value: focus,
  label: FOCUS_LABELS[focus],
}));

export function LevelRow(props: ChoiceRowProps<Level>): ReactElement {
  return <PickerRow icon="stats-chart-outline" label="Level" options={LEVEL_OPTIONS} {...props} />;
}

export function FocusRow(props: ChoiceRowProps<Focus>): ReactElement {
  return <PickerRow icon="compass-outline" label="Focus" options={FOCUS_OPTIONS} {...props} />;
}
