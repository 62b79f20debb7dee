import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { describeError } from '@/api/error-messages';
import { expoCryptoPrimitives } from '@/crypto/expo-crypto-primitives';
import { generateUnlockCode } from '@/crypto/unlock-code';
import { useSessionStore } from '@/session/SessionContext';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { CardHeader } from '@/ui/CardHeader';
import { Notice } from '@/ui/feedback/Notice';
import { spacing } from '@/ui/theme/tokens';

import { PairingCodeSheet } from './PairingCodeSheet';

export function PairingCard(): ReactNode {
  const store = useSessionStore();
  const pairingMutation = useMutation({
    async mutationFn() {
      const code = generateUnlockCode(expoCryptoPrimitives);
      await store.registerUnlockCode('pairing', code);
      return code;
    },
  });

  return (
    <Card style={{ gap: spacing.md }}>
      <CardHeader
        title="Unlock a colleague’s phone"
        subtitle="They read a code off this screen and type it on theirs. Both phones need a connection."
      />
      {pairingMutation.isError && <Notice tone="error" message={describeError(pairingMutation.error)} />}
      <Button
        label="Show pairing code"
        isLoading={pairingMutation.isPending}
        onPress={() => pairingMutation.mutate()}
      />
      {pairingMutation.isSuccess && (
        <PairingCodeSheet
          code={pairingMutation.data}
          createdAtMs={pairingMutation.submittedAt}
          onRenew={() => pairingMutation.mutate()}
          onClose={pairingMutation.reset}
        />
      )}
    </Card>
  );
}
