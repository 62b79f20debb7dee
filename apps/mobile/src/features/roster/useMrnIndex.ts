import { useEffect, useState } from 'react';

import { normalizeMrn } from '@/crypto/mrn';
import { useIdentifierCipher } from '@/session/useIdentifierCipher';

/**
 * Returns the blind index of `text`, or null while it is computed, for blank text and on a locked phone.
 * It is not a query, because `text` may be an MRN and must stay out of the query cache.
 */
export function useMrnIndex(text: string): string | null {
  const cipher = useIdentifierCipher();
  const [result, setResult] = useState<{ text: string; mrnIndex: string } | null>(null);

  useEffect(() => {
    if (cipher === null || normalizeMrn(text) === '') return;
    let isCurrent = true;
    void cipher.computeMrnIndex(text).then((mrnIndex) => {
      if (isCurrent) setResult({ text, mrnIndex });
    });
    return () => {
      isCurrent = false;
    };
  }, [cipher, text]);

  return result?.text === text ? result.mrnIndex : null;
}
