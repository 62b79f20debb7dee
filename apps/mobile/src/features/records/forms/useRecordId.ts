import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns one new id for the life of a form, so that a repeated save cannot create a second record. */
export function useRecordId(): string {
  const [recordId] = useState(randomUUID);
  return recordId;
}
