import type { Page } from '@playwright/test';

import { getCharacter } from '../../src/data/catalog';
import {
  answerQuestion,
  answerQuestions,
  getNextCharId,
  openTab,
  pressButton,
} from './learnerActions';
import { drawStroke, traceCharacter } from './touch';
import { applyViewport, type Viewport } from './viewports';

type Step = (page: Page) => Promise<unknown>;

/** One screen in one state: the preview's URL parameters, and the steps that lead there. */
interface Scene {
  query: string;
  steps: readonly Step[];
}

/** Longer than the app's transitions. */
const SETTLE_DURATION_MS = 900;

function createPressStep(name: string | RegExp): Step {
  return (page) => pressButton(page, name);
}

function createTabStep(name: string): Step {
  return (page) => openTab(page, name);
}

function createSearchStep(query: string): Step {
  return (page) => page.getByRole('searchbox').fill(query);
}

function createScene(query: string, ...steps: Step[]): Scene {
  return { query, steps };
}

const traceNextItem: Step = async (page) => traceCharacter(page, await getNextCharId(page));

const missStrokeTwice: Step = async (page) => {
  const reversedMedian = [...(getCharacter('一').medians[0] ?? [])].reverse();
  await drawStroke(page, reversedMedian);
  await drawStroke(page, reversedMedian);
};

const answerCheck: Step = async (page) =>
  pressButton(page, getCharacter(await getNextCharId(page)).meaning);

const writeFromMemory: Step = async (page) => {
  while (!(await page.getByText('without help').isVisible())) {
    await pressButton(page, /^(Next|Complete stroke)$/);
  }
};

const openLesson = createPressStep(/^(Start|Continue)$/);
const openLibrary = createTabStep('Library');
const openRecall = createTabStep('Recall');
const openSettings = createTabStep('Settings');
const startRound = [openRecall, createPressStep('Test my recall')];
const openMemory = [openRecall, createPressStep('Write from memory')];
const enableReminder: Step = (page) => page.getByRole('switch', { name: 'Daily reminder' }).click();

export const SCENES: Record<string, Scene> = {
  firstRun: createScene(''),
  todayNew: createScene('scenario=onboarded'),
  todayInProgress: createScene('scenario=inProgress'),
  todayDone: createScene('scenario=lessonDone'),
  todayShort: createScene('scenario=shortLesson'),
  todayEmpty: createScene('scenario=emptyLesson'),
  todayAllExcluded: createScene('scenario=allExcluded'),
  todayAllTraced: createScene('scenario=allTraced'),
  storageNotice: createScene('scenario=inProgress&storage=readFails'),
  crashFallback: createScene('scenario=inProgress&crash=1'),

  traceFull: createScene('scenario=twoTraced', openLesson, (page) => traceCharacter(page, '日', 1)),
  traceLight: createScene('scenario=lightGuides', openLesson, missStrokeTwice),
  traceRevealed: createScene('scenario=twoTraced', openLesson, traceNextItem),
  traceNoVoice: createScene('scenario=twoTraced&voice=none', openLesson, traceNextItem),
  traceScreenReader: createScene('scenario=inProgress&screenReader=1', openLesson),
  meaningCheck: createScene('scenario=pendingCheck', openLesson),
  meaningHint: createScene('scenario=pendingCheck', openLesson, createPressStep('Hint: hear it')),
  meaningAnswered: createScene('scenario=pendingCheck', openLesson, answerCheck),
  summary: createScene('scenario=lastItem', openLesson, traceNextItem, createPressStep('Next')),

  recallLocked: createScene('scenario=twoTraced', openRecall),
  recall: createScene('scenario=inProgress', openRecall),
  recallUnfinished: createScene('scenario=unfinishedRound', openRecall),
  roundQuestion: createScene('scenario=inProgress', ...startRound),
  roundHint: createScene('scenario=inProgress', ...startRound, createPressStep('Hint: remove one')),
  roundIncorrect: createScene('scenario=inProgress', ...startRound, (page) =>
    answerQuestion(page, false),
  ),
  roundRemembered: createScene('scenario=almostRemembered', ...startRound, answerQuestion),
  roundResult: createScene('scenario=almostRemembered', ...startRound, async (page) => {
    await pressButton(page, 'Hint: remove one');
    await answerQuestions(page, 3);
    await answerQuestion(page, false);
    await pressButton(page, 'Next');
    await answerQuestions(page, 1);
  }),
  memory: createScene('scenario=inProgress', ...openMemory),
  memoryResult: createScene(
    'scenario=almostRemembered&screenReader=1',
    ...openMemory,
    writeFromMemory,
  ),

  library: createScene('scenario=inProgress', openLibrary),
  librarySearch: createScene('scenario=inProgress', openLibrary, createSearchStep('shi')),
  libraryNoResults: createScene('scenario=inProgress', openLibrary, createSearchStep('zzzz')),
  editOrder: createScene('scenario=inProgress', openLibrary, createPressStep('Edit order')),
  editOrderEmpty: createScene('scenario=allExcluded', openLibrary, createPressStep('Edit order')),
  characterDetail: createScene(
    'scenario=inProgress',
    openLibrary,
    createSearchStep('日'),
    createPressStep(/^日/),
  ),
  characterDetailNew: createScene(
    'scenario=onboarded',
    openLibrary,
    createSearchStep('家'),
    createPressStep(/^家/),
  ),

  settings: createScene('scenario=inProgress', openSettings),
  settingsGuideStyle: createScene('scenario=inProgress', openSettings, createPressStep(/^Guide/)),
  settingsTime: createScene(
    'scenario=inProgress',
    openSettings,
    enableReminder,
    createPressStep(/^Time/),
  ),
  permissionDenied: createScene(
    'scenario=inProgress&permission=denied',
    openSettings,
    enableReminder,
  ),
  reminderFailed: createScene('scenario=inProgress&reminder=fails', openSettings, enableReminder),
  resetConfirmation: createScene(
    'scenario=inProgress',
    openSettings,
    createPressStep('Reset progress'),
  ),
  credits: createScene('scenario=inProgress', openSettings, createPressStep(/^Credits/)),
  license: createScene(
    'scenario=inProgress',
    openSettings,
    createPressStep(/^Credits/),
    createPressStep(/Arphic/),
  ),
  about: createScene('scenario=inProgress', openSettings, createPressStep('About')),
};

/** Loads the preview from the context's `baseURL`, on a fixed date, and performs the steps. */
export async function openScene(page: Page, scene: Scene, viewport: Viewport): Promise<void> {
  await applyViewport(page, viewport);
  const fontScaleQuery = viewport.fontScale === 1 ? '' : `&fontScale=${viewport.fontScale}`;
  await page.goto(`/?date=2027-01-10&seed=1&${scene.query}${fontScaleQuery}`);
  await page.getByRole('heading').first().waitFor();
  for (const step of scene.steps) await step(page);
  await page.waitForTimeout(SETTLE_DURATION_MS);
}
