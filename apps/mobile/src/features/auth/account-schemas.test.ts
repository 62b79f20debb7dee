import { newAccountSchema, emailSchema, invitationCodeSchema } from './account-schemas';

test.each([' Nurse@Example.org\n', 'Study Nurse <nurse@example.org>', 'mailto:nurse@example.org'])(
  '%j is read as nurse@example.org',
  (text) => {
    expect(emailSchema.parse(text)).toBe('nurse@example.org');
  },
);

test.each([
  '',
  'nurse',
  'nurse@example',
  'a@example.org, b@example.org',
  'A <a@example.org>, B <b@example.org>',
])('%j is not one e-mail address', (text) => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});

test.each(['7K2M-9QX0-4HT1', '7k2m 9qxo 4htl', 'Code: 7K2M-9QX0-4HT1'])(
  'mailed code %j is accepted',
  (code) => {
    expect(invitationCodeSchema.parse({ code })).toEqual({ code: '7K2M9QX04HT1' });
  },
);

test('the message for an incomplete mailed code names its length', () => {
  expect(invitationCodeSchema.safeParse({ code: '7K2M' }).error?.issues[0]?.message).toContain(
    '12 letters and digits',
  );
});

test('a password keeps its spaces', () => {
  const account = newAccountSchema.parse({
    displayName: '',
    email: 'nurse@example.org',
    password: ' two words ',
  });

  expect(account.password).toBe(' two words ');
});
