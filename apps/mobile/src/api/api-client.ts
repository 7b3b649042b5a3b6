import { RefreshResponseSchema } from '@field-reporting/domain/auth';
import { ApiError, SessionEndedError } from './errors';
import type { DownloadRequest, HttpClient, JsonRequest } from './http-client';
import type { TokenStore } from './token-store';

/** Calls the server as one user. */
export interface ApiClient {
  requestJson: <Output>(request: JsonRequest<Output>) => Promise<Output>;
  downloadFile: (request: DownloadRequest) => Promise<Uint8Array<ArrayBuffer>>;
  uploadFile: HttpClient['uploadFile'];
}

function isUnauthenticated(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

export function createApiClient(http: HttpClient, tokenStore: TokenStore, onSessionEnded: () => void): ApiClient {
  function endSession(reason: string): never {
    onSessionEnded();
    throw new SessionEndedError(reason);
  }

  /** False when the user signed out, or in again, while a refresh was in progress. */
  async function isCurrentToken(refreshToken: string): Promise<boolean> {
    return (await tokenStore.loadTokens())?.refreshToken === refreshToken;
  }

  async function refreshAccessToken(refreshToken: string, signal: AbortSignal | undefined): Promise<string> {
    try {
      const { accessToken } = await http.requestJson({
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken },
        responseSchema: RefreshResponseSchema,
        signal,
      });
      if (await isCurrentToken(refreshToken)) await tokenStore.saveTokens({ accessToken, refreshToken });
      return accessToken;
    } catch (error) {
      if (isUnauthenticated(error) && (await isCurrentToken(refreshToken)))
        endSession('The server refused the refresh token');
      throw error;
    }
  }

  /** Only a 401 says that the access token has expired, since the phone's clock may be wrong. */
  async function sendWithToken<Result>(
    signal: AbortSignal | undefined,
    sendRequest: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const tokens = (await tokenStore.loadTokens()) ?? endSession('Secure storage has no tokens');
    try {
      return await sendRequest(tokens.accessToken);
    } catch (error) {
      if (!isUnauthenticated(error)) throw error;
      return sendRequest(await refreshAccessToken(tokens.refreshToken, signal));
    }
  }

  return {
    requestJson: (request) => sendWithToken(request.signal, (accessToken) => http.requestJson(request, accessToken)),
    downloadFile: (request) => sendWithToken(request.signal, (accessToken) => http.downloadFile(request, accessToken)),
    // The signature in an upload URL authorises it.
    uploadFile: http.uploadFile,
  };
}
