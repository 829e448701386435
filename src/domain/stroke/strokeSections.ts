import type { Polyline } from '../character';
import { getChordHeading, getDistance, getHeading, getPathLength, getTurnAngle } from './geometry';

/** The parts of a curved sweep differ by less than this many degrees; those of a bend by more. */
const MIN_CORNER_ANGLE = 55;
/** The brush enters many strokes with a short flick down to the right, which nobody writes. */
const MAX_FLICK_LENGTH = 95;
const MIN_FLICK_HEADING = -75;
const MAX_FLICK_HEADING = -28;
/** A shorter section that leads to another one is the shoulder of a corner. */
const MAX_SHOULDER_LENGTH = 72;
/** A shorter final section is the mark of the brush leaving the paper. */
const MIN_FINAL_SECTION_LENGTH = 45;

function removeEntryFlick(median: Polyline): Polyline {
  const start = median[0]!;
  for (let index = median.length - 2; index > 0; index--) {
    const heading = getHeading(start, median[index]!);
    const isFlick =
      getDistance(start, median[index]!) <= MAX_FLICK_LENGTH &&
      heading >= MIN_FLICK_HEADING &&
      heading <= MAX_FLICK_HEADING;
    if (isFlick) return median.slice(index);
  }
  return median;
}

/** Joins the two neighbours that turn least until only corners remain. */
function mergeSmoothSections(sections: Polyline[]): Polyline[] {
  const headings = sections.map(getChordHeading);
  const turnAngles = headings
    .slice(1)
    .map((heading, index) => Math.abs(getTurnAngle(headings[index]!, heading)));
  const smallestAngle = Math.min(...turnAngles);
  if (smallestAngle >= MIN_CORNER_ANGLE) return sections;
  const index = turnAngles.indexOf(smallestAngle);
  const merged = [...sections[index]!, ...sections[index + 1]!.slice(1)];
  return mergeSmoothSections([...sections.slice(0, index), merged, ...sections.slice(index + 2)]);
}

/** Splits a median at its corners and leaves out the brush marks. Returns at least one section. */
export function splitIntoSections(median: Polyline): Polyline[] {
  const body = removeEntryFlick(median);
  const edges = body.slice(1).map((point, index) => [body[index]!, point]);
  const sections = mergeSmoothSections(edges).filter((section, index, all) =>
    index === all.length - 1
      ? getPathLength(section) >= MIN_FINAL_SECTION_LENGTH
      : getPathLength(section) > MAX_SHOULDER_LENGTH,
  );
  return sections.length > 0 ? sections : [median];
}
