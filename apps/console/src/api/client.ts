import { fetchResponse, type HttpMethod, isUnauthenticated } from './http';
import { getSession, renewSession } from './session';

/** Refreshes an expired access token once. If the session has ended, the request waits for its user to sign in again. */
async function fetchAsUser(method: HttpMethod, path: string, body?: unknown): Promise<Response> {
  const session = getSession();
  try {
    return await fetchResponse(method, path, body, session?.accessToken);
  } catch (error) {
    if (!isUnauthenticated(error)) throw error;
    const renewedSession = await renewSession();
    if (!renewedSession || renewedSession.user.id !== session?.user.id) throw error;
    return fetchResponse(method, path, body, renewedSession.accessToken);
  }
}

export async function sendRequest<Result = void>(method: HttpMethod, path: string, body?: unknown): Promise<Result> {
  const response = await fetchAsUser(method, path, body);
  return (response.status === 204 ? undefined : await response.json()) as Result;
}

export async function fetchItems<Item>(path: string): Promise<Item[]> {
  const { items } = await sendRequest<{ items: Item[] }>('GET', path);
  return items;
}

export async function fetchBlob(path: string): Promise<Blob> {
  const response = await fetchAsUser('GET', path);
  return response.blob();
}
