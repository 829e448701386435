import type { Polyline } from '../character';
import { getHeading } from './geometry';

export function describeStrokeDirection(median: Polyline): string {
  const heading = getHeading(median[0]!, median[median.length - 1]!);
  if (heading > 20) return 'up to the right';
  if (heading > -20) return 'left to right';
  if (heading > -75) return 'down to the right';
  return heading > -105 ? 'top to bottom' : 'down to the left';
}
