import type { Point, Polyline } from '../character';
import {
  getCentroid,
  getChordDeviations,
  getChordHeading,
  getDistance,
  getMeanDistance,
  getOffset,
  getPathLength,
  resamplePath,
} from './geometry';
import { splitIntoSections } from './strokeSections';

const SAMPLE_COUNT = 32;

/** Only a hook that points up or left is optional. Without that of 宀, a plain horizontal remains. */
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
}

export interface MedianProfile extends StrokeProfile {
  /** Signed distance of each sample from the chord. */
  chordDeviations: readonly number[];
  maxChordDeviation: number;
  /** Present when the median ends in a hook that the learner may leave out. */
  withoutHook?: MedianProfile;
}

/** `points` must not be empty. */
export function createProfile(points: Polyline): StrokeProfile {
  const start = points[0]!;
  const end = points[points.length - 1]!;
  return {
    samples: resamplePath(points, SAMPLE_COUNT),
    start,
    end,
    centroid: getCentroid(points),
    length: getPathLength(points),
    chordLength: getDistance(start, end),
    heading: getChordHeading(points),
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
  const chordDeviations = getChordDeviations(profile.samples);
  const maxChordDeviation = Math.max(...chordDeviations.map(Math.abs));
  return Object.assign(profile, { chordDeviations, maxChordDeviation, withoutHook });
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
