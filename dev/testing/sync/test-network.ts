import type { PullPage, PushRequest } from '@/sync/protocol/messages';

import type { InMemoryServer } from '../../in-memory-server/in-memory-server';

type Method = 'GET' | 'POST';
type Interceptor = (forwardRequest: () => Promise<Response>) => Promise<Response>;

/** One phone's connection to the in-memory server. It records the requests, and lets a test replace replies. */
export class TestNetwork {
  isOffline = false;
  /** Applied to each page of a pull. */
  rewritePage: ((page: PullPage) => PullPage) | null = null;
  readonly requests: { method?: string; url: string; body: string }[] = [];
  private readonly interceptors: Record<Method, Interceptor[]> = { GET: [], POST: [] };

  constructor(private readonly server: InMemoryServer) {}

  readonly fetch = async (url: string, init: RequestInit): Promise<Response> => {
    this.requests.push({ method: init.method, url, body: String(init.body) });
    if (this.isOffline) throw new TypeError('Network request failed');
    const interceptor = this.interceptors[init.method as Method].shift();
    const forwardRequest = (): Promise<Response> => this.forwardRequest(url, init);
    return interceptor ? interceptor(forwardRequest) : forwardRequest();
  };

  /** Each call handles one request, in the order of the calls. */
  interceptNext(method: Method, interceptor: Interceptor): void {
    this.interceptors[method].push(interceptor);
  }

  dropNextReply(method: Method): void {
    this.interceptNext(method, async (forwardRequest) => {
      await forwardRequest();
      throw new TypeError('Network request failed');
    });
  }

  listPushes(): PushRequest[] {
    return this.requests
      .filter(({ method, url }) => method === 'POST' && url.endsWith('/sync'))
      .map(({ body }) => JSON.parse(body) as PushRequest);
  }

  listPullCursors(): number[] {
    return this.requests
      .filter(({ method }) => method === 'GET')
      .map(({ url }) => Number(new URL(url).searchParams.get('since')));
  }

  private async forwardRequest(url: string, init: RequestInit): Promise<Response> {
    const response = await this.server.fetch(url, init);
    if (this.rewritePage === null || init.method !== 'GET' || !response.ok) return response;
    return Response.json(this.rewritePage(await response.json()));
  }
}
