import { recipientsSchema } from './recipients-schema';

test.each([
  'nurse@example.org, monitor@example.org',
  'nurse@example.org;monitor@example.org;',
  '  Nurse@Example.org   monitor@example.org. ',
  'nurse@example.org\r\nmonitor@example.org\n',
  'Study Nurse <nurse@example.org>, Study Monitor <monitor@example.org>',
  'Nurse, Study <nurse@example.org>; Monitor, Study (CRO) <monitor@example.org>',
  '"Nurse; Study" <nurse@example.org> monitor@example.org',
  'nurse@example.org, Dr. Study Monitor <monitor@example.org>',
  "'nurse@example.org' <mailto:nurse@example.org>; \u200Bmonitor@example.org",
])('%j is two addresses', (text) => {
  expect(recipientsSchema.parse(text)).toEqual(['nurse@example.org', 'monitor@example.org']);
});

test('a blank list has no address', () => {
  expect(recipientsSchema.parse(' , ')).toEqual([]);
});

test.each([
  ['nurse@example.org, monitor@example', 'monitor@example'],
  ['nurse.example.org, Study Monitor <monitor@example.org>', 'nurse.example.org'],
  ['study nurse@example.org', 'study'],
])('%j is refused, naming %s', (text, candidate) => {
  expect(recipientsSchema.safeParse(text).error?.issues[0]?.message).toContain(`“${candidate}”`);
});
