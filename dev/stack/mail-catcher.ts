import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { findFreePort } from './ports';
import { waitUntil } from './wait-until';

export interface CaughtMail {
  recipients: string[];
  subject: string;
  text: string;
  attachmentNames: string[];
}

export interface MailCatcher {
  port: number;
  /** The messages that `takeMail` has not returned yet. */
  inbox: CaughtMail[];
  /** Waits for the next message to `recipient` and removes it from `inbox`. */
  takeMail(recipient: string): Promise<CaughtMail>;
  stopCatcher(): Promise<void>;
}

/** Starts an SMTP server on the loopback interface that keeps each message and delivers none. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void): Promise<MailCatcher> {
  const inbox: CaughtMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, finish): void {
      simpleParser(stream).then((message) => {
        const mail = {
          recipients: session.envelope.rcptTo.map((recipient) => recipient.address),
          subject: message.subject ?? '',
          text: message.text ?? '',
          attachmentNames: message.attachments.map((attachment) => attachment.filename ?? ''),
        };
        inbox.push(mail);
        onMail?.(mail);
        finish();
      }, finish);
    },
  });
  // A worker that is stopped during a delivery resets its connection.
  server.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));
  const port = await findFreePort();
  await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));

  return {
    port,
    inbox,
    async takeMail(recipient) {
      const mail = await waitUntil(`mail to ${recipient}`, () =>
        inbox.find(({ recipients }) => recipients.includes(recipient)),
      );
      inbox.splice(inbox.indexOf(mail), 1);
      return mail;
    },
    stopCatcher: () => new Promise((resolve) => server.close(resolve)),
  };
}

/** Reads the code from an invitation or password reset mail. */
export function readMailedCode(mail: CaughtMail): string {
  const code = /^Code: (\S+)/m.exec(mail.text)?.[1];
  if (code === undefined) throw new Error(`Mail "${mail.subject}" has no "Code:" line`);
  return code;
}
