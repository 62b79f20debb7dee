import { type DoseEntry, listCourses } from '../drugs';
import { buildDoseEntry } from '../drugs/dose-entry.fixtures';
import { listDoseSteps } from './dose-steps';

const TODAY = '2027-01-09';

function listSteps(...entries: DoseEntry[]) {
  return listDoseSteps(listCourses(entries, TODAY)[0]!, TODAY);
}

function listHeights(firstFields: Partial<DoseEntry>, secondFields: Partial<DoseEntry>) {
  const steps = listSteps(
    buildDoseEntry(1, '2027-01-01', firstFields),
    buildDoseEntry(1, '2027-01-05', secondFields),
  );
  return steps.map(({ height }) => height);
}

test('a step is as long as its dose lasted, through today', () => {
  const steps = listSteps(buildDoseEntry(2, '2027-01-01'), buildDoseEntry(1.5, '2027-01-07'));

  expect(steps.map(({ dayCount }) => dayCount)).toEqual([6, 3]);
});

test('heights are relative to the highest dose', () => {
  expect(listHeights({ dose: 2 }, { dose: 1.5 })).toEqual([1, 0.75]);
});

test('500 mcg followed by 0.5 mg is level', () => {
  expect(listHeights({ dose: 500, unit: 'mcg' }, { dose: 0.5 })).toEqual([1, 1]);
});

test('a dose in mg/kg has no height beside a current dose in mg', () => {
  expect(listHeights({ dose: 2, unit: 'mg/kg' }, { dose: 120 })).toEqual([null, 1]);
});

test('2 mg twice daily followed by 3 mg once daily steps down', () => {
  expect(listHeights({ dose: 2 }, { dose: 3, frequency: 'Once daily' })).toEqual([1, 0.75]);
});

test('a dose taken as needed has no height beside a daily dose', () => {
  expect(listHeights({ frequency: 'As needed' }, {})).toEqual([null, 1]);
});

test('a struck dose is neither drawn nor used for the scale', () => {
  expect(listHeights({ dose: 2 }, { dose: 15, status: 'struck' })).toEqual([1]);
});

test('a planned dose with no end is drawn for a week', () => {
  const steps = listSteps(buildDoseEntry(2, '2027-01-01'), buildDoseEntry(1, '2027-01-20'));

  expect(steps[1]).toEqual({ dayCount: 7, height: 0.5, isPlanned: true });
});
