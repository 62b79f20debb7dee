import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from './ConfirmationSheet';
import { useConfirmationRouter, type Confirmation } from './useConfirm';

interface ConfirmationRequest {
  confirmation: Confirmation;
  resolve: (isConfirmed: boolean) => void;
}

/** Shows the confirmations that `useConfirm` requests. The app's root has one, and so has each open sheet. */
export function ConfirmationHost(): ReactNode {
  const { registerHost } = useConfirmationRouter();
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  // As the sheet's key, it remounts the sheet for a request that directly follows an answer.
  const [answerCount, setAnswerCount] = useState(0);

  useEffect(() => {
    let isAwaitingAnswer = false;
    return registerHost(async (confirmation) => {
      // A double tap asks twice, and must not run its action twice.
      if (isAwaitingAnswer) return false;
      isAwaitingAnswer = true;
      Keyboard.dismiss();
      const isConfirmed = await new Promise<boolean>((resolve) => setRequest({ confirmation, resolve }));
      isAwaitingAnswer = false;
      return isConfirmed;
    });
  }, [registerHost]);

  if (request === null) return null;

  return (
    <ConfirmationSheet
      key={answerCount}
      confirmation={request.confirmation}
      onAnswer={(isConfirmed) => {
        setRequest(null);
        setAnswerCount(answerCount + 1);
        request.resolve(isConfirmed);
      }}
    />
  );
}
