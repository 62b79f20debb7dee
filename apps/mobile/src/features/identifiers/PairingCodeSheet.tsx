import { padWithZeros } from '@graftline/clinical';
import { type ReactNode, useEffect, useState } from 'react';

import { Notice } from '@/ui/feedback/Notice';
import { ProgressBar } from '@/ui/feedback/ProgressBar';
import { Sheet } from '@/ui/sheets/Sheet';
import { Span } from '@/ui/Span';
import { Text } from '@/ui/Text';

import { UnlockCodeDisplay } from './UnlockCodeDisplay';

const LIFETIME_SECONDS = 15 * 60;

interface PairingCodeSheetProps {
  code: string;
  /** By this phone's clock, so that the countdown is right even if that clock is wrong. */
  createdAtMs: number;
  onRenew: () => void;
  onClose: () => void;
}

function useElapsedSeconds(startMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return Math.floor((nowMs - startMs) / 1000);
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${padWithZeros(seconds % 60, 2)}`;
}

export function PairingCodeSheet({ code, createdAtMs, onRenew, onClose }: PairingCodeSheetProps): ReactNode {
  const remainingSeconds = LIFETIME_SECONDS - useElapsedSeconds(createdAtMs);
  const isExpired = remainingSeconds <= 0;

  return (
    <Sheet
      title="Pairing code"
      message="Your colleague enters it under Settings › Patient identifiers. It works once."
      primaryAction={isExpired ? { label: 'Show a new code', onPress: onRenew } : undefined}
      closeLabel="Done"
      onClose={onClose}
    >
      {isExpired ? (
        <Notice icon="clock" message="This code has expired." />
      ) : (
        <>
          <UnlockCodeDisplay code={code} />
          <ProgressBar label="Time left" fraction={remainingSeconds / LIFETIME_SECONDS} />
          <Text variant="meta" isCentered>
            Expires in <Span isMono>{formatCountdown(remainingSeconds)}</Span>
          </Text>
        </>
      )}
    </Sheet>
  );
}
