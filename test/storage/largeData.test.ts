import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { SAMPLE_LEARNERS } from '../../dev/sampleLearners';
import { serializeLearnerState } from '../../dev/serializeLearnerState';
import { SimulatedLearner } from '../../dev/simulation';
import { openStore } from './storeTestUtils';

const TODAY = '2026-03-10';
const tenYearState = SAMPLE_LEARNERS.tenYears(TODAY);

async function saveAndLoad(state) {
  return (await openStore(createFakeStorage(serializeLearnerState(state)))).getState();
}

function getMaxByteCount(state) {
  return Math.max(...serializeLearnerState(state).map(([, value]) => Buffer.byteLength(value)));
}

describe('a learner of ten years', () => {
  it('opens whole', async () => {
    expect(await saveAndLoad(tenYearState)).toStrictEqual(tenYearState);
  });

  it('loses only an invalid record of a long array', async () => {
    const [first, ...others] = tenYearState.attempts;
    const attempts = [{ ...first, at: 'yesterday' }, ...others];

    expect((await saveAndLoad({ ...tenYearState, attempts })).attempts).toEqual(others);
  });

  it('stores every value in under 1 MB', () => {
    expect(getMaxByteCount(tenYearState)).toBeLessThan(1_000_000);
  });
});

it('stores every value in under 1 MB after 20,000 answers', () => {
  const learner = new SimulatedLearner(TODAY, 1, SAMPLE_LEARNERS.onboarded(TODAY)).completeItems();

  for (let roundCount = 0; roundCount < 4000; roundCount += 1) learner.playRound();

  expect(learner.state.attempts.at(-1).id).toBe(20_000);
  expect(getMaxByteCount(learner.state)).toBeLessThan(1_000_000);
});
