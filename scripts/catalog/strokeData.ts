import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import svgpath from 'svgpath';
import { z } from 'zod';

import type { StrokeData } from '../../src/data/catalogEntry';

const DATASET_DIRECTORY = path.dirname(require.resolve('hanzi-writer-data/package.json'));

const datasetFileSchema = z.object({
  strokes: z.array(z.string()),
  medians: z.array(z.array(z.tuple([z.number(), z.number()]))),
});

/** Required by section 2a of the licence. Update the date when the set of characters changes. */
export const STROKE_DATA_NOTICE =
  'Copyright (C) 1999 Arphic Technology Co., Ltd. This file is distributed under the Arphic ' +
  'Public License (ARPHICPL.TXT), without any warranty. It derives from hanzi-writer-data 2.0.1, ' +
  'which derives from Make Me a Hanzi. Modified for Inkday on 2027-01-10: a subset of the ' +
  'characters was merged into one file, the outlines were rewritten in relative coordinates, the ' +
  'medians were encoded as JSON text and the radStrokes field was removed. No shape was changed.';

function getDatasetPath(charId: string): string {
  return path.join(DATASET_DIRECTORY, `${charId}.json`);
}

export function hasStrokeData(charId: string): boolean {
  return existsSync(getDatasetPath(charId));
}

export function readStrokeData(charId: string): StrokeData {
  const { strokes, medians } = datasetFileSchema.parse(
    JSON.parse(readFileSync(getDatasetPath(charId), 'utf8')),
  );
  // Relative coordinates are a third shorter. The rounding removes only floating-point error.
  const relativeStrokes = strokes.map((stroke) => svgpath(stroke).rel().round(3).toString());
  return { strokes: relativeStrokes, mediansJson: JSON.stringify(medians) };
}
