import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton } from './renderApp';

export async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search characters'), query);
  await advanceTime();
}

export async function pressSwitch(name: string) {
  fireEvent.press(screen.getByRole('switch', { name }));
  await advanceTime();
}

export async function pressRadio(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

/** Returns the characters of the mounted Library or Edit order rows, joined in list order. */
export function getListedIds(): string {
  return screen
    .queryAllByRole('button', { name: /^[\u4e00-\u9fff], / })
    .map((row) => row.props.accessibilityLabel[0])
    .join('');
}

export async function openCharacterDetail(charId: string) {
  await openTab('Library');
  await typeQuery(charId);
  await pressButton(new RegExp(`^${charId}, `));
}
