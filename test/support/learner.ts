import { screen } from '@testing-library/react-native';

import { characters } from '../../src/data/catalog';
import type { CharacterProgress, GuideStyle } from '../../src/domain/learnerState';
import { buildLesson, buildProgressById, buildState } from './builders';
import { layOutCanvas } from './drawing';
import { type FakeServices, pressButton, readStored, renderApp } from './renderApp';

export function getNextCharId(services: FakeServices): string {
  return readStored(services, 'lesson').items.find(({ done }) => !done).charId;
}

export function readProgress(services: FakeServices, charId: string): CharacterProgress {
  return readStored(services, 'progress').find((record) => record.charId === charId);
}

/** Opens Trace on `charId`, which is new unless `progress` is given. */
export async function openTrace(
  charId: string,
  options: { guideStyle?: GuideStyle; progress?: Partial<CharacterProgress> } = {},
) {
  const { guideStyle = 'full', progress } = options;
  const services = await renderApp(
    buildState({
      settings: { guideStyle },
      progress: progress ? buildProgressById(charId, progress) : {},
      lesson: buildLesson(`${charId}马女火雨`, { reviewIds: progress ? charId : '' }),
    }),
  );
  await pressButton('Start');
  await layOutCanvas();
  return services;
}

/** Returns the options of the recall question on screen. */
export function getRoundOptions() {
  const meaning = screen.getByTestId('question-meaning').children.join('');
  const correctId = characters.find((character) => character.meaning === meaning)!.id;
  const optionIds: string[] = screen
    .getAllByRole('button', { name: /^[\u4e00-\u9fff]$/ })
    .map((option) => option.props.accessibilityLabel);
  return { correctId, optionIds, incorrectId: optionIds.find((id) => id !== correctId)! };
}

export function getTileLabels() {
  return screen
    .getAllByRole('img', { name: /^., (New|Review|Done)$/ })
    .map((tile) => tile.props['aria-label']);
}
