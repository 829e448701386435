import { act, screen } from '@testing-library/react-native';

import { drawStroke, getMedian } from '../support/drawing';
import { openTrace } from '../support/learner';
import { advanceTime, pressButton } from '../support/renderApp';
import { reverseStroke } from '../support/strokes';

const GUIDE_TEST_IDS = ['character-outline', 'start-dot', 'stroke-arrow', 'stroke-demonstration'];

function getVisibleGuides() {
  return GUIDE_TEST_IDS.filter((testId) =>
    screen.queryByTestId(testId, { includeHiddenElements: true }),
  );
}

async function drawReversedStroke(attemptCount) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await drawStroke(reverseStroke(getMedian('日', 0)));
  }
}

describe('guides', () => {
  it.each([
    ['full', 0, ['character-outline', 'start-dot', 'stroke-arrow']],
    ['full', 4, ['character-outline', 'start-dot', 'stroke-arrow', 'stroke-demonstration']],
    ['light', 1, []],
    ['light', 2, ['start-dot']],
    ['light', 3, ['start-dot', 'stroke-arrow']],
    ['light', 4, ['start-dot', 'stroke-arrow', 'stroke-demonstration']],
  ] as const)('in %s mode after %i failed attempts shows %j', async (guideStyle, count, guides) => {
    await openTrace('日', { guideStyle });

    await drawReversedStroke(count);

    expect(getVisibleGuides()).toEqual(guides);
  });

  it('keeps the stroke pending after its demonstration', async () => {
    await openTrace('日');

    await drawReversedStroke(4);
    await advanceTime(5000);

    expect(screen.getByText('Stroke 1 of 4')).toBeOnTheScreen();
  });

  it('hides the help again for the next stroke in light mode', async () => {
    await openTrace('日', { guideStyle: 'light' });
    await drawReversedStroke(4);

    await drawStroke(getMedian('日', 0));

    expect(getVisibleGuides()).toEqual([]);
  });

  it('demonstrates the stroke on Show me', async () => {
    await openTrace('日', { guideStyle: 'light' });

    await pressButton('Show me');

    expect(getVisibleGuides()).toEqual(['start-dot', 'stroke-arrow', 'stroke-demonstration']);
  });

  it('announces the reason for a rejection', async () => {
    const services = await openTrace('日');

    await drawReversedStroke(1);

    expect(services.accessibility.announcements.at(-1)).toBe(
      'Stroke 1 of 4, other way: top to bottom',
    );
  });
});

describe('reduced motion, switched on while the app runs', () => {
  async function openTraceWithReducedMotion() {
    const { accessibility } = await openTrace('日');
    act(() => accessibility.updateSettings({ isReduceMotionEnabled: true }));
  }

  it('names the direction of a reversed stroke', async () => {
    await openTraceWithReducedMotion();

    await drawReversedStroke(1);

    expect(screen.getByText('Stroke 1 of 4 · other way: top to bottom')).toBeOnTheScreen();
  });

  it('does not shake the dot', async () => {
    await openTraceWithReducedMotion();

    await drawReversedStroke(1);
    await advanceTime(32);

    const dot = screen.getByTestId('start-dot', { includeHiddenElements: true });
    expect(dot.props.jestAnimatedStyle.value.transform[0].translateX).toBeCloseTo(0);
  });

  it('leaves a static guide after Show me', async () => {
    await openTraceWithReducedMotion();

    await pressButton('Show me');
    await advanceTime(5000);

    expect(screen.getByTestId('stroke-demonstration')).toHaveAnimatedStyle({ opacity: 0.35 });
  });
});
