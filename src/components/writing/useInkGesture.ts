import { useMemo } from 'react';
import { Gesture, type GestureTouchEvent, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Polyline } from '../../domain/character';
import { useAccessibilitySettings } from '../../hooks/useAccessibilitySettings';
import { LINEAR_TIMING } from '../../hooks/useTimedProgress';
import { toDatasetPoint } from '../../lib/canvasGeometry';
import {
  type Contact,
  createContact,
  extendContact,
  findDrawingContact,
  getInkPath,
  isPossiblePalm,
  isResting,
  resetIdleDistance,
} from './contacts';

const INK_FADE_DURATION_MS = 200;

export interface Ink {
  contacts: SharedValue<readonly Contact[]>;
  /** The path of the last finished stroke, which fades out. */
  liftedPath: SharedValue<string>;
  liftedOpacity: SharedValue<number>;
}

interface InkGestureOptions {
  canvasSize: number;
  isEnabled: boolean;
  onStrokeEnd: (points: Polyline, isPossiblePalm: boolean) => void;
}

/** Collects strokes on the UI thread, and calls `onStrokeEnd` once for each. */
export function useInkGesture({ canvasSize, isEnabled, onStrokeEnd }: InkGestureOptions): {
  gesture: PanGesture;
  ink: Ink;
} {
  const contacts = useSharedValue<readonly Contact[]>([]);
  const liftedPath = useSharedValue('');
  const liftedOpacity = useSharedValue(0);
  const { isReduceMotionEnabled } = useAccessibilitySettings();

  const ink = useMemo(
    () => ({ contacts, liftedPath, liftedOpacity }),
    [contacts, liftedOpacity, liftedPath],
  );
  const gesture = useMemo(
    () => createInkGesture(ink, { canvasSize, isEnabled, onStrokeEnd }, isReduceMotionEnabled),
    [canvasSize, ink, isEnabled, isReduceMotionEnabled, onStrokeEnd],
  );

  return { gesture, ink };
}

/** Reads the pan's touch events, because the pan's own position averages in a resting palm. */
function createInkGesture(
  { contacts, liftedPath, liftedOpacity }: Ink,
  { canvasSize, isEnabled, onStrokeEnd }: InkGestureOptions,
  isReduceMotionEnabled: boolean,
): PanGesture {
  const addContacts = ({ changedTouches }: GestureTouchEvent): void => {
    'worklet';
    const time = Date.now();
    const heldContacts = contacts.get().map((contact) => resetIdleDistance(contact, time));
    const addedContacts = changedTouches.map(({ id, x, y }) =>
      createContact(id, toDatasetPoint(x, y, canvasSize), time),
    );
    contacts.set([...heldContacts, ...addedContacts]);
  };

  const moveContacts = ({ changedTouches }: GestureTouchEvent): void => {
    'worklet';
    const movedContacts = contacts.get().map((contact) => {
      const touch = changedTouches.find(({ id }) => id === contact.id);
      if (!touch) return contact;
      return extendContact(contact, toDatasetPoint(touch.x, touch.y, canvasSize), Date.now());
    });
    contacts.set(movedContacts);
  };

  const removeContacts = ({ changedTouches }: GestureTouchEvent): void => {
    'worklet';
    const removedIds = changedTouches.map(({ id }) => id);
    contacts.set(contacts.get().filter(({ id }) => !removedIds.includes(id)));
  };

  const liftContacts = (event: GestureTouchEvent): void => {
    'worklet';
    moveContacts(event);
    const contact = findDrawingContact(contacts.get());
    const isLifted = event.changedTouches.some(({ id }) => id === contact?.id);
    if (!contact || !isLifted || isResting(contact)) {
      removeContacts(event);
      return;
    }

    // Contacts that are still down belong to a palm, and are ignored until they lift.
    contacts.set([]);
    scheduleOnRN(onStrokeEnd, contact.points, isPossiblePalm(contact, Date.now()));
    if (isReduceMotionEnabled) return;
    liftedPath.set(getInkPath(contact));
    liftedOpacity.set(1);
    liftedOpacity.set(withTiming(0, { ...LINEAR_TIMING, duration: INK_FADE_DURATION_MS }));
  };

  return Gesture.Pan()
    .withTestId('trace-gesture')
    .enabled(isEnabled)
    .minDistance(0)
    .onTouchesDown(addContacts)
    .onTouchesMove(moveContacts)
    .onTouchesUp(liftContacts)
    .onTouchesCancelled(removeContacts);
}
