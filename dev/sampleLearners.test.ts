import { characters } from '../src/data/catalog';
import { findExtraItem, findWiderSettings, getNextItem } from '../src/domain/lesson';
import { countStages } from '../src/domain/progress';
import { getDueIds } from '../src/domain/reviews';
import { findUnfinishedRound, getNextQuestionIndex } from '../src/domain/round';
import { getExcludedIds } from '../src/domain/studySet';
import { applyActions, TODAY } from '../test/support/builders';
import { SAMPLE_LEARNERS } from './sampleLearners';

describe.each([
  ['onboarded', '0/5', 'new'],
  ['twoTraced', '2/5', 'new'],
  ['inProgress', '2/5', 'review'],
  ['lessonDone', '5/5', undefined],
  ['lastItem', '4/5', 'new'],
  ['pendingCheck', '2/5', 'review'],
  ['almostRemembered', '0/5', 'review'],
  ['unfinishedRound', '5/5', undefined],
  ['shortLesson', '2/3', 'new'],
  ['emptyLesson', '0/0', undefined],
  ['allExcluded', '0/0', undefined],
  ['allTraced', '5/5', undefined],
  ['lightGuides', '0/5', 'new'],
  ['tenYears', '0/5', 'review'],
])('%s', (name, expectedCounter, expectedKind) => {
  const state = SAMPLE_LEARNERS[name](TODAY);

  it(`is at ${expectedCounter} with a next item of kind ${expectedKind}`, () => {
    const { items } = state.lesson;
    expect(`${items.filter(({ done }) => done).length}/${items.length}`).toBe(expectedCounter);
    expect(getNextItem(state.lesson)?.kind).toBe(expectedKind);
  });

  it('is unchanged by openDay', () => {
    expect(applyActions(state, [{ type: 'openDay' }], { characters })).toBe(state);
  });
});

describe('the distinguishing data', () => {
  it('inProgress is deterministic', () => {
    expect(SAMPLE_LEARNERS.inProgress(TODAY)).toEqual(SAMPLE_LEARNERS.inProgress(TODAY));
  });

  it('inProgress has every stage, one missed character and two excluded ones', () => {
    const { progress, studySet } = SAMPLE_LEARNERS.inProgress(TODAY);

    expect(Object.values(countStages(progress, characters))).not.toContain(0);
    expect(Object.values(progress).filter(({ lastMissedDate }) => lastMissedDate)).toHaveLength(1);
    expect(getExcludedIds(studySet).size).toBe(2);
  });

  it('lessonDone has due characters left', () => {
    expect(getDueIds(SAMPLE_LEARNERS.lessonDone(TODAY), characters, TODAY)).not.toEqual([]);
  });

  it('pendingCheck has a check for the next item', () => {
    const { lesson } = SAMPLE_LEARNERS.pendingCheck(TODAY);
    expect(lesson.pendingChecks).toMatchObject([{ charId: getNextItem(lesson).charId }]);
  });

  it('almostRemembered has two unaided days for the next item and the first question', () => {
    const state = applyActions(SAMPLE_LEARNERS.almostRemembered(TODAY), [{ type: 'startRound' }], {
      characters,
    });
    const records = [getNextItem(state.lesson), findUnfinishedRound(state.rounds).questions[0]];
    expect(records.map(({ charId }) => state.progress[charId].unaidedCorrectDays.length)).toEqual([
      2, 2,
    ]);
  });

  it('unfinishedRound resumes at the third question', () => {
    expect(
      getNextQuestionIndex(findUnfinishedRound(SAMPLE_LEARNERS.unfinishedRound(TODAY).rounds)),
    ).toBe(2);
  });

  it('emptyLesson can widen to the next level', () => {
    expect(findWiderSettings(SAMPLE_LEARNERS.emptyLesson(TODAY), characters)).toEqual({ level: 2 });
  });

  it('allTraced has nothing left to add', () => {
    expect(findExtraItem(SAMPLE_LEARNERS.allTraced(TODAY), characters, TODAY)).toBeUndefined();
  });

  it('tenYears reaches every size limit', () => {
    const { attempts, rounds, studySet, progress } = SAMPLE_LEARNERS.tenYears(TODAY);
    const dayCounts = Object.values(progress).map((record) => record.unaidedCorrectDays.length);

    expect([attempts.length, rounds.length, studySet.entries.length]).toEqual([2000, 100, 300]);
    expect(dayCounts).toEqual(Array(300).fill(30));
  });
});
