import { containsMrn } from '@/crypto/mrn';

import { createFreeTextSchema, createRequiredTextSchema } from './free-text-schema';

const mrnCheck = async (text: string) => containsMrn(text, '00481516');
const schema = createFreeTextSchema(20, mrnCheck);

test('text is trimmed', async () => {
  await expect(schema.parseAsync('  soft diet\n')).resolves.toBe('soft diet');
});

test('blank optional text is null', async () => {
  await expect(schema.parseAsync('   ')).resolves.toBeNull();
});

test('blank required text gets the given message', async () => {
  const requiredSchema = createRequiredTextSchema(20, mrnCheck, 'Write a comment.');

  await expect(requiredSchema.parseAsync(' ')).rejects.toThrow('Write a comment.');
});

test('an emoji counts as one character', async () => {
  await expect(schema.parseAsync('🙂'.repeat(20))).resolves.toBe('🙂'.repeat(20));
});

test('text over the limit is refused, not cut', async () => {
  await expect(schema.parseAsync('a'.repeat(21))).rejects.toThrow('20 characters or fewer');
});

test('text that contains the MRN is refused', async () => {
  await expect(schema.parseAsync('see MRN 00481516.')).rejects.toThrow('Remove the patient’s MRN');
});
