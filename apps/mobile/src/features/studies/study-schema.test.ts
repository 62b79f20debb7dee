import { buildStudyUpdate, type StudyValues } from './study-schema';

const SHOWN_VALUES: StudyValues = { name: 'Prophylaxis', protocolNo: 'BMT-01', acuteCriteria: 'seattle' };

test('renaming a study sends neither its criteria nor its protocol number', () => {
  expect(buildStudyUpdate(SHOWN_VALUES, { ...SHOWN_VALUES, name: 'Renamed' })).toEqual({ name: 'Renamed' });
});

test('changed fields are sent', () => {
  const values: StudyValues = { name: 'Prophylaxis', protocolNo: '', acuteCriteria: 'magic' };

  expect(buildStudyUpdate(SHOWN_VALUES, values)).toEqual(values);
});
