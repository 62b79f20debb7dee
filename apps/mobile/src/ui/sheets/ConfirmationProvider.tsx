import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { ConfirmationHost } from './ConfirmationHost';
import { ConfirmationContext, type Confirm, type ConfirmationRouter } from './useConfirm';

/** iOS presents a Modal over another only from inside it, so a request goes to the newest host. */
function createConfirmationRouter(): ConfirmationRouter {
  let hosts: Confirm[] = [];
  return {
    confirm: async (confirmation) => hosts.at(-1)?.(confirmation) ?? false,
    registerHost(host) {
      hosts = [...hosts, host];
      return () => {
        hosts = hosts.filter((registeredHost) => registeredHost !== host);
      };
    },
  };
}

export function ConfirmationProvider({ children }: PropsWithChildren): ReactNode {
  const [confirmationRouter] = useState(createConfirmationRouter);
  return (
    <ConfirmationContext value={confirmationRouter}>
      <ConfirmationHost />
      {children}
    </ConfirmationContext>
  );
}
