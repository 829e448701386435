import {
  findMilestoneDay,
  getMedian,
  simulateDays,
  SIMULATION_ACCURACY,
  SIMULATION_DAY_COUNT,
  SIMULATION_SEEDS,
  type Routine,
  type SimulatedDay,
} from '../dev/simulation';
import { characters } from '../src/data/catalog';
import { countStages } from '../src/domain/progress';
import { getDueIds } from '../src/domain/reviews';

function measureRun(routine: Routine, seed: number): Record<string, number> {
  const days = Array.from(simulateDays(routine, seed));
  const getDay = (dayNumber: number): SimulatedDay => days[dayNumber - 1]!;
  const countDue = ({ state, date }: SimulatedDay): number =>
    getDueIds(state, characters, date).length;
  const lastDay = getDay(SIMULATION_DAY_COUNT);
  return {
    'Day of the first Remembered': findMilestoneDay(days, 1),
    'Day of 100 Remembered': findMilestoneDay(days, 100),
    'Still due after day 90': countDue(getDay(90)),
    'Remembered after the last day': countStages(lastDay.state.progress, characters).remembered,
    'Still due after the last day': countDue(lastDay),
  };
}

function printRoutine(title: string, routine: Routine): void {
  const runs = SIMULATION_SEEDS.map((seed) => measureRun(routine, seed));
  const rows = Object.keys(runs[0]!).map((label) => {
    const values = runs.map((run) => run[label]!);
    const row = { median: getMedian(values), min: Math.min(...values), max: Math.max(...values) };
    return [label, row];
  });
  console.log(`\n${title}`);
  console.table(Object.fromEntries(rows));
}

console.log(
  `${SIMULATION_DAY_COUNT} days, ${SIMULATION_SEEDS.length} seeds, ` +
    `${SIMULATION_ACCURACY * 100}% accuracy, ${characters.length} characters`,
);
printRoutine('The daily lesson', 'lesson');
printRoutine('The daily lesson and one recall round', 'lessonAndRound');
