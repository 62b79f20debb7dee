import { createStudySchema } from './study-schema';

test('another study’s name is refused in any case', () => {
  const result = createStudySchema(['BMT-2701']).safeParse({
    name: ' bmt-2701 ',
    protocolNo: '',
    acuteCriteria: 'seattle',
  });

  expect(result.error?.issues).toMatchObject([{ message: 'Your site already has a study with this name.' }]);
});
