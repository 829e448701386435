import { useMemo } from 'react';
import {
  Gesture,
  type GestureTouchEvent,
  type PanGesture,
  PointerType,
} from 'react-native-gesture-handler';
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
  isResting,
} from './contacts';

const INK_FADE_DURATION_MS = 200;
const STYLUS_POINTER_TYPE = PointerType.STYLUS;

export interface Ink {
  contacts: SharedValue<readonly Contact[]>;
  /** The path of the last finished stroke, which fades out. */
  liftedPath: SharedValue<string>;
  liftedOpacity: SharedValue<number>;
}

interface InkGestureOptions {
  canvasSize: number;
  isEnabled: boolean;
  onStrokeEnd: (points: Polyline) => void;
}

/**
 * Collects strokes on the UI thread, and calls `onStrokeEnd` once for each.
 * It reads the pan's touch events, because the pan's own position averages in a resting palm.
 */
export function useInkGesture({ canvasSize, isEnabled, onStrokeEnd }: InkGestureOptions): {
  gesture: PanGesture;
  ink: Ink;
} {
  const contacts = useSharedValue<readonly Contact[]>([]);
  const liftedPath = useSharedValue('');
  const liftedOpacity = useSharedValue(0);
  const { isReduceMotionEnabled } = useAccessibilitySettings();

  const gesture = useMemo(() => {
    const addContacts = ({ changedTouches, pointerType }: GestureTouchEvent): void => {
      'worklet';
      const addedContacts = changedTouches.map(({ id, x, y }) =>
        createContact(id, toDatasetPoint(x, y, canvasSize), pointerType === STYLUS_POINTER_TYPE),
      );
      contacts.set([...contacts.get(), ...addedContacts]);
    };

    const moveContacts = ({ changedTouches }: GestureTouchEvent): void => {
      'worklet';
      const movedContacts = contacts.get().map((contact) => {
        const touch = changedTouches.find(({ id }) => id === contact.id);
        if (!touch) return contact;
        return extendContact(contact, toDatasetPoint(touch.x, touch.y, canvasSize));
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
      scheduleOnRN(onStrokeEnd, contact.points);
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
  }, [
    canvasSize,
    contacts,
    isEnabled,
    isReduceMotionEnabled,
    liftedOpacity,
    liftedPath,
    onStrokeEnd,
  ]);

  return { gesture, ink: { contacts, liftedPath, liftedOpacity } };
}
