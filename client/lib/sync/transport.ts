import type { PullReply, PushReply } from '@reef/core/sync/protocol';
import type { AxiosInstance } from 'axios';
import { gzipBody } from './gzipBody';

const WORTH_COMPRESSING = 1024;

export type Transport = ReturnType<typeof createTransport>;

/** A captive portal answers 200 too, with a page of its own. */
function expectList(list: unknown, length?: number) {
  if (!Array.isArray(list) || list.length !== (length ?? list.length)) {
    throw new Error('The answer did not come from your server.');
  }
}

export function createTransport(
  http: AxiosInstance,
  signal?: AbortSignal,
  compress = gzipBody,
) {
  return {
    /** Takes each change as JSON text. */
    async push(changes: string[], since?: string) {
      const guard = since ? `,"since":${JSON.stringify(since)}` : '';
      const body = `{"changes":[${changes.join()}]${guard}}`;
      const gzip = body.length > WORTH_COMPRESSING;
      const { data } = await http.post<PushReply>(
        '/sync/push',
        gzip ? await compress(body) : body,
        {
          signal,
          // Axios would parse the text, to check that it is JSON.
          transformRequest: [],
          headers: {
            'Content-Type': 'application/json',
            ...(gzip && { 'Content-Encoding': 'gzip' }),
          },
        },
      );
      expectList(data.results, changes.length);
      return data;
    },

    async pull(since: string | undefined) {
      const { data } = await http.get<PullReply>('/sync/pull', {
        signal,
        params: { since },
      });
      expectList(data.changes);
      return data;
    },
  };
}
