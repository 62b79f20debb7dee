import { createStrikeSchema } from './strike-schema';

const schema = createStrikeSchema(async (text) => text.includes('00481516'));

test.each(['', '     ', ' ab ', '🙂🙂'])('the reason %j is too short', async (reason) => {
  await expect(schema.parseAsync({ reason })).rejects.toThrow('at least 3 characters');
});

test('a reason of three characters is accepted', async () => {
  await expect(schema.parseAsync({ reason: ' dup ' })).resolves.toEqual({ reason: 'dup' });
});

test('a reason that contains the MRN is refused', async () => {
  await expect(schema.parseAsync({ reason: 'not 00481516' })).rejects.toThrow('MRN');
});
