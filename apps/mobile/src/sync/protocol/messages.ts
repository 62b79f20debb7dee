import type { paths } from '@/api/schema.generated';

type SyncPath = paths['/sync'];

export type PushRequest = SyncPath['post']['requestBody']['content']['application/json'];
export type PushItem = PushRequest['items'][number];
export type PushReply = SyncPath['post']['responses'][200]['content']['application/json'];
export type PushResult = PushReply['results'][number];
export type PullPage = SyncPath['get']['responses'][200]['content']['application/json'];
