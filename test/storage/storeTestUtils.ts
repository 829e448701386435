import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createSeededRandom } from '../../dev/simulation';
import { characters } from '../../src/data/catalog';
import { openLearnerStore } from '../../src/storage/learnerStore';
import fixture from '../fixtures/storedDataVersion1.json';

export const FIXTURE_NOW = new Date(2026, 2, 10, 12);

export function getFixtureData(name) {
  return fixture[`inkday.${name}`].data;
}

export function createEnvelope(data, version = 1) {
  return JSON.stringify({ version, data });
}

/** Returns storage that holds the version 1 fixture, with `rawValuesByKey` written over it. */
export function createFixtureStorage(rawValuesByKey = {}) {
  const pairs = Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]);
  return createFakeStorage([...pairs, ...Object.entries(rawValuesByKey)]);
}

export function openStore(storage, options = {}) {
  return openLearnerStore({
    storage,
    characters,
    getNow: () => FIXTURE_NOW,
    random: createSeededRandom(1),
    ...options,
  });
}

export function getStoredData(storage, name) {
  return JSON.parse(storage.values.get(`inkday.${name}`)).data;
}

/** Resolves after the write timer has fired and the fake storage has settled. */
export function waitForWrites() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
