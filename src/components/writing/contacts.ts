import type { Point } from '../../domain/character';

// Every function here runs on the UI thread. A worklet must be declared before its callers.
// Distances are in dataset units, of which about three make a point on a phone.

/** Closer samples are sensor noise. */
const MIN_SAMPLE_DISTANCE = 3;

/** A contact that has moved less than this is resting, not drawing. */
const MIN_DRAWING_DISTANCE = 24;

/** A drawing finger reports a new position every frame or two. */
const MAX_DRAWING_PAUSE_MS = 100;

/** A palm stays down for long and slides little. So may a dot that is drawn with great care. */
const MIN_PALM_DURATION_MS = 1000;
const MAX_PALM_DISTANCE = 200;

/**
 * One finger, pen or palm on the canvas. Movement tells them apart, because gesture-handler reports
 * one pointer type for a whole gesture, not one for each contact.
 */
export interface Contact {
  id: number;
  points: Point[];
  lastPoint: Point;
  distance: number;
  startTime: number;
  lastMoveTime: number;
  /** An SVG path through the midpoints of `points`, which rounds off the sampling corners. */
  curve: string;
}

export function createContact(id: number, point: Point, time: number): Contact {
  'worklet';
  return {
    id,
    points: [point],
    lastPoint: point,
    distance: 0,
    startTime: time,
    lastMoveTime: time,
    curve: `M${point[0]} ${point[1]}`,
  };
}

export function extendContact(contact: Contact, point: Point, time: number): Contact {
  'worklet';
  const [lastX, lastY] = contact.lastPoint;
  const [x, y] = point;
  const stepDistance = Math.hypot(x - lastX, y - lastY);
  if (stepDistance < MIN_SAMPLE_DISTANCE) return contact;

  const coordinates = [lastX, lastY, (lastX + x) / 2, (lastY + y) / 2];
  return {
    ...contact,
    points: [...contact.points, point],
    lastPoint: point,
    distance: contact.distance + stepDistance,
    lastMoveTime: time,
    curve: `${contact.curve}Q${coordinates.map((value) => value.toFixed(1)).join(' ')}`,
  };
}

/** Applied when another contact lands, so that a palm's earlier slide does not outweigh a dot. */
export function resetIdleDistance(contact: Contact, time: number): Contact {
  'worklet';
  return time - contact.lastMoveTime > MAX_DRAWING_PAUSE_MS ? { ...contact, distance: 0 } : contact;
}

export function getInkPath(contact: Contact): string {
  'worklet';
  return `${contact.curve}L${contact.lastPoint[0]} ${contact.lastPoint[1]}`;
}

/** Returns the contact that has moved furthest. */
export function findDrawingContact(contacts: readonly Contact[]): Contact | undefined {
  'worklet';
  return [...contacts].sort((first, second) => second.distance - first.distance)[0];
}

export function isResting(contact: Contact): boolean {
  'worklet';
  return contact.distance < MIN_DRAWING_DISTANCE;
}

export function isPossiblePalm(contact: Contact, liftTime: number): boolean {
  'worklet';
  return (
    liftTime - contact.startTime > MIN_PALM_DURATION_MS && contact.distance < MAX_PALM_DISTANCE
  );
}
