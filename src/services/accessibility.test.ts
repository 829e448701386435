import { AccessibilityInfo, Dimensions } from 'react-native';

import { createDeviceAccessibility } from './accessibility';

async function createLoadedAccessibility() {
  const accessibility = createDeviceAccessibility();
  await Promise.all([
    AccessibilityInfo.isReduceMotionEnabled(),
    AccessibilityInfo.isScreenReaderEnabled(),
  ]);
  return accessibility;
}

function emitAccessibilityEvent(eventName, isEnabled) {
  const [, listener] = AccessibilityInfo.addEventListener.mock.calls.find(
    ([name]) => name === eventName,
  );
  listener(isEnabled);
}

function setWindow(changes) {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...changes } });
}

beforeEach(() => {
  jest.clearAllMocks();
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  setWindow({ fontScale: 1 });
});

describe('createDeviceAccessibility', () => {
  it('reads the system settings at launch', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
    setWindow({ fontScale: 1.3 });

    const accessibility = await createLoadedAccessibility();

    expect(accessibility.getSettings()).toEqual({
      isReduceMotionEnabled: true,
      isScreenReaderEnabled: true,
      fontScale: 1.3,
    });
  });

  it.each([
    ['reduceMotionChanged', 'isReduceMotionEnabled'],
    ['screenReaderChanged', 'isScreenReaderEnabled'],
  ])('applies %s to %s', async (eventName, settingName) => {
    const accessibility = await createLoadedAccessibility();

    emitAccessibilityEvent(eventName, true);

    expect(accessibility.getSettings()[settingName]).toBe(true);
  });

  it('applies a change of the system text size to fontScale', async () => {
    const accessibility = await createLoadedAccessibility();

    setWindow({ fontScale: 2 });

    expect(accessibility.getSettings().fontScale).toBe(2);
  });

  it('keeps the settings reference when only the window size changes', async () => {
    const accessibility = await createLoadedAccessibility();
    const previousSettings = accessibility.getSettings();

    setWindow({ width: 1024 });

    expect(accessibility.getSettings()).toBe(previousSettings);
  });

  it('notifies a listener until it unsubscribes', async () => {
    const accessibility = await createLoadedAccessibility();
    const listener = jest.fn();
    const unsubscribe = accessibility.subscribe(listener);

    emitAccessibilityEvent('reduceMotionChanged', true);
    unsubscribe();
    emitAccessibilityEvent('reduceMotionChanged', false);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('queues an announcement behind current speech', () => {
    createDeviceAccessibility().announce('Correct');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Correct', {
      queue: true,
    });
  });

  it('moves focus with a focus event', () => {
    const view = {};

    createDeviceAccessibility().moveFocus(view);

    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
  });
});
