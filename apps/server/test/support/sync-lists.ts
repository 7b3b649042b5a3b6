import { gunzipSync } from 'node:zlib';
import { createSyncPageSchema } from '@field-reporting/domain/sync';
import * as v from 'valibot';
import { sendRequest } from './accounts';

/** Requests one compressed page, and checks it against the schema that phones apply. */
export async function readPage(member, listName, query = {}) {
  const url = `/projects/${member.project.id}/${listName}?${new URLSearchParams(query)}`;
  const { rawPayload, headers } = await sendRequest(member, 'GET', url, undefined, { 'accept-encoding': 'gzip' });
  const page = JSON.parse(headers['content-encoding'] ? gunzipSync(rawPayload) : rawPayload);
  v.assert(createSyncPageSchema(listName), page);
  return { ...page, transferBytes: rawPayload.length };
}

/** Reads pages until the last one. */
export async function syncList(member, listName, query = {}) {
  const pages = [await readPage(member, listName, query)];
  while (pages.at(-1).hasMore) pages.push(await readPage(member, listName, { ...query, since: pages.at(-1).cursor }));
  return {
    pages,
    items: pages.flatMap((page) => page.items),
    removedIds: pages.flatMap((page) => page.removedIds),
    cursor: pages.at(-1).cursor,
  };
}
