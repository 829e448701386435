import type { Point, Polyline } from '../character';
import {
  getCentroid,
  getChordHeading,
  getDistance,
  getLateralOffset,
  getMeanDistance,
  getOffset,
  getPathLength,
  resamplePath,
} from './geometry';
import { splitIntoSections } from './strokeSections';

const SAMPLE_COUNT = 32;

/** An ending counts as a hook when it points up or left. Without its downward hook, 宀 is a bar. */
const MIN_OPTIONAL_HOOK_HEADING = 20;
/** A hook is a minor part of its stroke. A longer ending is a bend, and must be written. */
const MAX_OPTIONAL_HOOK_LENGTH_RATIO = 0.35;

/** The measurements of a path that the criteria compare. */
export interface StrokeProfile {
  samples: Polyline;
  start: Point;
  end: Point;
  centroid: Point;
  length: number;
  chordLength: number;
  /** Heading from `start` to `end`, in degrees. */
  heading: number;
  /** Signed distance of each sample from the chord. */
  chordDeviations: readonly number[];
}

export interface MedianProfile extends StrokeProfile {
  maxChordDeviation: number;
  /** Present when the median ends in a hook that the learner may leave out. */
  withoutHook?: MedianProfile;
}

/** `points` must not be empty. */
export function createProfile(points: Polyline): StrokeProfile {
  const samples = resamplePath(points, SAMPLE_COUNT);
  const start = points[0]!;
  const end = points[points.length - 1]!;
  return {
    samples,
    start,
    end,
    centroid: getCentroid(points),
    length: getPathLength(points),
    chordLength: getDistance(start, end),
    heading: getChordHeading(points),
    chordDeviations: samples.map((sample) => getLateralOffset(sample, start, end)),
  };
}

function removeOptionalHook(median: Polyline): Polyline | undefined {
  const sections = splitIntoSections(median);
  const ending = sections[sections.length - 1]!;
  const isOptionalHook =
    getChordHeading(ending) >= MIN_OPTIONAL_HOOK_HEADING &&
    getPathLength(ending) <= MAX_OPTIONAL_HOOK_LENGTH_RATIO * getPathLength(median);
  return isOptionalHook ? median.slice(0, median.indexOf(ending[0]!) + 1) : undefined;
}

export function createMedianProfile(median: Polyline, withoutHook?: MedianProfile): MedianProfile {
  const profile = createProfile(median);
  const maxChordDeviation = Math.max(...profile.chordDeviations.map(Math.abs));
  return Object.assign(profile, { maxChordDeviation, withoutHook });
}

const profilesByMedian = new WeakMap<Polyline, MedianProfile>();

export function getMedianProfile(median: Polyline): MedianProfile {
  let profile = profilesByMedian.get(median);
  if (!profile) {
    const body = removeOptionalHook(median);
    profile = createMedianProfile(median, body && createMedianProfile(body));
    profilesByMedian.set(median, profile);
  }
  return profile;
}

/** Mean distance with the centroids aligned, which compares shapes wherever they lie. */
function getShapeDistance(drawn: StrokeProfile, median: StrokeProfile): number {
  return getMeanDistance(drawn.samples, median.samples, getOffset(median.centroid, drawn.centroid));
}

/** Returns the median with or without its hook, whichever `drawn` resembles more. */
export function selectVariant(drawn: StrokeProfile, median: MedianProfile): MedianProfile {
  const { withoutHook } = median;
  return withoutHook && getShapeDistance(drawn, withoutHook) < getShapeDistance(drawn, median)
    ? withoutHook
    : median;
}
