import { formatCount } from '@graftline/clinical';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactNode, useEffect, useState } from 'react';

import { countUnsentEdits } from '@/sync/count-unsent-edits';
import { Notice } from '@/ui/feedback/Notice';

async function describeUnsentEdits(excludedUserId?: string): Promise<string | null> {
  try {
    const counts = Object.values(await countUnsentEdits(AsyncStorage, excludedUserId));
    const totalCount = counts.reduce((sum, count) => sum + count, 0);
    if (totalCount === 0) return null;
    return `${formatCount(totalCount, 'unsent change')} on this phone will sync when ${counts.length === 1 ? 'the author signs' : 'the authors sign'} in again.`;
  } catch {
    return 'This phone may hold unsent changes, but they could not be counted.';
  }
}

/** Shows only a count, since the person who holds the phone may not be the author. */
export function UnsentEditsNotice({ excludedUserId }: { excludedUserId?: string }): ReactNode {
  const [message, setMessage] = useState<string | null>(null);

  useEffect(() => {
    void describeUnsentEdits(excludedUserId).then(setMessage);
  }, [excludedUserId]);

  return message !== null && <Notice icon="pending" message={message} />;
}
