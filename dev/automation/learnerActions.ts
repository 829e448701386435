import type { Page } from '@playwright/test';

import { characters } from '../../src/data/catalog';
import type { DailyLesson } from '../../src/domain/learnerState';
import { getNextItem } from '../../src/domain/lesson';
import { getStorageKey } from '../../src/storage/collections';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).first().click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Reads the next lesson item from the browser's storage. */
export async function getNextCharId(page: Page): Promise<string> {
  const value = await page.evaluate((key) => localStorage.getItem(key), getStorageKey('lesson'));
  const item = value && getNextItem((JSON.parse(value) as { data: DailyLesson }).data);
  if (!item) throw new Error('The stored lesson has no unfinished item');
  return item.charId;
}

/** Returns the character whose meaning the recall question on screen asks for. */
export async function getQuestionCharId(page: Page): Promise<string> {
  const meaning = await page.getByTestId('question-meaning').innerText();
  const character = characters.find((candidate) => candidate.meaning === meaning);
  if (!character) throw new Error(`No character has the meaning "${meaning}"`);
  return character.id;
}

/** Answers the recall question on screen, and leaves its explanation open. */
export async function answerQuestion(page: Page, isCorrect = true): Promise<void> {
  const charId = await getQuestionCharId(page);
  await pressButton(page, isCorrect ? charId : new RegExp(`^(?!${charId})[\u4e00-\u9fff]$`));
}

/** Answers `questionCount` recall questions correctly, and moves on after each. */
export async function answerQuestions(page: Page, questionCount: number): Promise<void> {
  for (let questionIndex = 0; questionIndex < questionCount; questionIndex += 1) {
    await answerQuestion(page);
    await pressButton(page, /^(Next|See result)$/);
  }
}
