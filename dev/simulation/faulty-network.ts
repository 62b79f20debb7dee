import { EventEmitter, once } from 'node:events';

import type { Random } from './random';
import type { RunLog } from './run-log';

const FAULTS = [
  'dropped request',
  'dropped reply',
  'repeated request',
  'repeated reply',
  'delayed request',
  'login page',
] as const;
const FAULT_PROBABILITY = 0.25;

interface Reply {
  status: number;
  text: string;
}

/** Carries the requests of one site's phones to either API process, and reports any 5xx reply as a problem. */
export class FaultyNetwork {
  hasFaults = false;
  private readonly delayedRequests: (() => Promise<Response>)[] = [];
  private readonly forwardedRequests: Promise<Reply>[] = [];
  private readonly lastPushReplies = new Map<string, string>();
  private readonly events = new EventEmitter().setMaxListeners(Infinity);
  private maintenance = Promise.resolve();

  constructor(
    private readonly apiUrls: string[],
    private readonly random: Random,
    private readonly log: RunLog,
  ) {}

  async sendRequest(phoneName: string, path: string, init: RequestInit): Promise<Response> {
    const forwardRequest = async (): Promise<Response> => {
      const { status, text } = await this.forwardRequest(path, init);
      if (status === 200 && path === '/sync') this.lastPushReplies.set(phoneName, text);
      return new Response(text, { status });
    };
    if (!this.hasFaults || !this.random.drawBoolean(FAULT_PROBABILITY)) return forwardRequest();

    const fault = this.random.drawElement(FAULTS);
    this.log.addEvent(fault, `${phoneName} ${init.method} ${path}`);
    if (fault === 'login page') return new Response('<html>Sign in to the guest network</html>');
    if (fault === 'repeated reply') return new Response(this.lastPushReplies.get(phoneName));
    if (fault === 'repeated request') return (await Promise.all([forwardRequest(), forwardRequest()]))[0];
    if (fault === 'dropped reply') await forwardRequest();
    if (fault === 'delayed request') this.delayedRequests.push(forwardRequest);
    throw new TypeError('Network request failed');
  }

  /** Their phones have stopped waiting for the replies, and may have sent later requests. */
  async deliverDelayedRequests(): Promise<void> {
    await Promise.all(this.delayedRequests.splice(0).map((forwardRequest) => forwardRequest()));
  }

  async waitForReply(): Promise<void> {
    await once(this.events, 'reply');
  }

  /** Runs `task` while the server has no request of this site, as an operator stops the API for a restore. */
  runMaintenance(task: () => Promise<void>): Promise<void> {
    this.maintenance = Promise.allSettled(this.forwardedRequests).then(task);
    return this.maintenance;
  }

  private forwardRequest(path: string, init: RequestInit): Promise<Reply> {
    const url = this.random.drawElement(this.apiUrls) + path;
    const request = this.maintenance.then(async () => {
      const response = await fetch(url, init);
      const reply = { status: response.status, text: await response.text() };
      if (reply.status >= 500) this.log.problems.push(`${init.method} ${path} returned ${reply.status}`);
      this.events.emit('reply');
      return reply;
    });
    this.forwardedRequests.push(request);
    return request;
  }
}
