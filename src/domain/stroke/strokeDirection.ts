import type { Polyline } from '../character';
import { getChordHeading, getPathLength, getTurnAngle, resamplePath } from './geometry';
import { classifyDot, classifySection, type Direction } from './sectionDirection';
import { splitIntoSections } from './strokeSections';

const PHRASES: Record<Direction, string> = {
  right: 'right',
  down: 'down',
  upRight: 'up to the right',
  downRight: 'down to the right',
  downLeft: 'down to the left',
};
const OPENING_PHRASES = { ...PHRASES, right: 'left to right', down: 'top to bottom' };

/** An upward ending that is flatter than this many degrees is a rising stroke, as in 长. */
const MIN_HOOK_HEADING = 55;
/** An ending under both limits is a spur of the brush, as at the bottom right of 目. */
const MAX_SPUR = { length: 83, lengthRatio: 0.2 };
/** The hook of 宀 points down, and is small beside its horizontal. 子 has a sweep instead. */
const DOWNWARD_HOOK = { maxHeading: -128, maxLengthRatio: 0.3 };
/** The descent of 阝 and 辶 swings back to the right by at least this many degrees. */
const MIN_ZIGZAG_TURN = 12;

function separateHook(sections: Polyline[]): { body: Polyline[]; hasHook: boolean } {
  const body = sections.slice(0, -1);
  const ending = sections[body.length]!;
  const heading = getChordHeading(ending);
  const length = getPathLength(ending);
  const lengthRatio = length / getPathLength(body[body.length - 1]!);
  if (heading >= MIN_HOOK_HEADING) {
    return { body, hasHook: length > MAX_SPUR.length || lengthRatio > MAX_SPUR.lengthRatio };
  }
  const isDownwardHook =
    heading <= DOWNWARD_HOOK.maxHeading &&
    length > MAX_SPUR.length &&
    lengthRatio <= DOWNWARD_HOOK.maxLengthRatio;
  return isDownwardHook ? { body, hasHook: true } : { body: sections, hasHook: false };
}

function isZigzag(body: Polyline[], directions: Direction[]): boolean {
  if (directions[0] !== 'right' || directions[directions.length - 1] !== 'down') return false;
  if (body.length > 2) return true;
  const thirds = resamplePath(body[1]!, 4);
  const turnAngle = getTurnAngle(
    getChordHeading(thirds.slice(0, 2)),
    getChordHeading(thirds.slice(1)),
  );
  return turnAngle >= MIN_ZIGZAG_TURN;
}

function joinDirections(directions: Direction[]): string {
  const opening = OPENING_PHRASES[directions[0]!];
  if (directions.length === 1) return opening;
  const phrases = directions.map((direction) => PHRASES[direction]);
  const ending = phrases.pop();
  return `${directions.length === 2 ? opening : phrases.join(', ')}, then ${ending}`;
}

function describeBentStroke(sections: Polyline[]): string {
  const { body, hasHook } = separateHook(sections);
  const directions = body.map((section, index): Direction => {
    const direction = classifySection(section, index, body.length);
    // A vertical curves to the left just before its hook, which does not make it a sweep.
    return hasHook && index === body.length - 1 && direction === 'downLeft' ? 'down' : direction;
  });
  const description = isZigzag(body, directions)
    ? `${OPENING_PHRASES.right}, then zigzag down`
    : joinDirections(directions);
  return hasHook ? `${description}, with a hook` : description;
}

/** Says in the learner's words, in lower case, which way a stroke runs. */
export function describeStrokeDirection(median: Polyline): string {
  const sections = splitIntoSections(median);
  if (sections.length > 1) return describeBentStroke(sections);
  const dotDirection = classifyDot(median);
  return dotDirection
    ? `a dot, ${PHRASES[dotDirection]}`
    : OPENING_PHRASES[classifySection(median, 0, 1)];
}
