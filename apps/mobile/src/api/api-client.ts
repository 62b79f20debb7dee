import type { paths } from './schema.generated';
import { type ApiConnection, type ApiRequest, sendRequest } from './send-request';

type HttpMethod = 'get' | 'post' | 'put' | 'patch';

type RouteWith<Method extends HttpMethod> = {
  [Route in keyof paths]: paths[Route] extends Record<Method, object> ? Route : never;
}[keyof paths];

type JsonContent<Message, Fallback> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : Fallback;

type RequestOptions<Operation> = Pick<ApiRequest, 'timeoutMs' | 'signal'> &
  (Operation extends { parameters: infer Parameters } ? Omit<Parameters, 'header' | 'cookie'> : never) &
  (Operation extends { requestBody: infer Message } ? { body: JsonContent<Message, FormData> } : unknown);

type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

type ReplyBody<Operation> = Operation extends { responses: infer Replies }
  ? JsonContent<Replies[keyof Replies & (200 | 201 | 202 | 204)], void>
  : never;

/** One function for each HTTP method, typed from the OpenAPI file. Rejects with `ApiError` or `ConnectionError`. */
export type ApiClient = {
  [Method in HttpMethod]: <Route extends RouteWith<Method>>(
    route: Route,
    ...options: OptionsArgument<RequestOptions<paths[Route][Method]>>
  ) => Promise<ReplyBody<paths[Route][Method]>>;
};

export function createTypedClient(send: (request: ApiRequest) => Promise<unknown>): ApiClient {
  const bindMethod = (method: string) => (route: string, options?: object) =>
    send({ method, route, ...options });
  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
  } as ApiClient;
}

/** A client for the routes that need no session. */
export function createApiClient(connection: ApiConnection): ApiClient {
  return createTypedClient((request) => sendRequest(connection, request));
}
