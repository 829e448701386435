import type { Point } from '../../domain/character';

// Every function here runs on the UI thread. A worklet must be declared before its callers.

/** In dataset units: about 1 pt on a phone. Closer samples are sensor noise. */
const MIN_SAMPLE_DISTANCE = 3;

/** In dataset units. A contact that has moved less than this is resting, not drawing. */
const MIN_DRAWING_LENGTH = 24;

/** One finger, pen or palm on the canvas. */
export interface Contact {
  id: number;
  isStylus: boolean;
  points: Point[];
  lastPoint: Point;
  length: number;
  /** An SVG path through the midpoints of `points`, which rounds off the sampling corners. */
  curve: string;
}

export function createContact(id: number, point: Point, isStylus: boolean): Contact {
  'worklet';
  const curve = `M${point[0]} ${point[1]}`;
  return { id, isStylus, points: [point], lastPoint: point, length: 0, curve };
}

export function extendContact(contact: Contact, point: Point): Contact {
  'worklet';
  const [lastX, lastY] = contact.lastPoint;
  const [x, y] = point;
  const distance = Math.hypot(x - lastX, y - lastY);
  if (distance < MIN_SAMPLE_DISTANCE) return contact;

  const coordinates = [lastX, lastY, (lastX + x) / 2, (lastY + y) / 2];
  return {
    ...contact,
    points: [...contact.points, point],
    lastPoint: point,
    length: contact.length + distance,
    curve: `${contact.curve}Q${coordinates.map((value) => value.toFixed(1)).join(' ')}`,
  };
}

export function getInkPath(contact: Contact): string {
  'worklet';
  return `${contact.curve}L${contact.lastPoint[0]} ${contact.lastPoint[1]}`;
}

/** A stylus wins over any touch, and otherwise the contact that has moved furthest. */
export function findDrawingContact(contacts: readonly Contact[]): Contact | undefined {
  'worklet';
  const stylusContacts = contacts.filter((contact) => contact.isStylus);
  const candidates = stylusContacts.length > 0 ? stylusContacts : [...contacts];
  return candidates.sort((first, second) => second.length - first.length)[0];
}

export function isResting(contact: Contact): boolean {
  'worklet';
  return contact.length < MIN_DRAWING_LENGTH;
}
