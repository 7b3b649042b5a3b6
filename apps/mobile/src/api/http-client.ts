import { type UploadResult, UploadResultSchema } from '@field-reporting/domain/attachments';
import { ErrorResponseSchema } from '@field-reporting/domain/errors';
import type { Locale } from '@field-reporting/domain/locale';
import * as v from 'valibot';
import type { FileUpload, HttpResponse, ServiceAdapters } from '../platform/service-adapters';
import { ApiError, NetworkError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_IDLE_TIMEOUT_MS = 60_000;
/** 64 kbit/s, the slowest link on which a large body must still arrive. */
const MIN_BYTES_PER_MS = 8;

export interface JsonRequest<Output> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  path: string;
  body?: unknown;
  responseSchema: v.GenericSchema<unknown, Output>;
  signal?: AbortSignal;
}

type UploadRequest = Omit<FileUpload, 'url' | 'headers'> & { path: string };

export interface HttpClient {
  requestJson: <Output>(request: JsonRequest<Output>, accessToken?: string) => Promise<Output>;
  uploadFile: (request: UploadRequest) => Promise<UploadResult>;
}

interface HttpClientOptions {
  getLocale: () => Locale;
  onServerTime: (serverTimeMs: number) => void;
}

/** Trusts a status only together with a body in our format, because captive portals answer with any status. */
function parseResponse<Output>({ status, body }: HttpResponse, schema: v.GenericSchema<unknown, Output>): Output {
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), body).output;
  if (status >= 200 && status < 300) {
    const result = v.safeParse(schema, json);
    if (result.success) return result.output;
  } else if (v.is(ErrorResponseSchema, json)) {
    throw new ApiError(status, json.error);
  }
  throw new NetworkError('unexpected_response');
}

export function createHttpClient(
  adapters: ServiceAdapters,
  { getLocale, onServerTime }: HttpClientOptions,
): HttpClient {
  /** Aborts `sendRequest` when `callerSignal` aborts, or `timeoutMs` after its start or its last `restartTimeout`. */
  async function sendWithTimeout<Result>(
    timeoutMs: number,
    callerSignal: AbortSignal | undefined,
    sendRequest: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let cancelTimer = adapters.clock.setTimer(abortRequest, timeoutMs);
    function restartTimeout(): void {
      cancelTimer();
      cancelTimer = adapters.clock.setTimer(abortRequest, timeoutMs);
    }
    if (callerSignal?.aborted) abortRequest();
    callerSignal?.addEventListener('abort', abortRequest);
    try {
      return await sendRequest(controller.signal, restartTimeout);
    } catch (error) {
      throw new NetworkError(controller.signal.aborted ? 'timeout' : 'network', { cause: error });
    } finally {
      cancelTimer();
      callerSignal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    async requestJson({ method, path, body, responseSchema, signal }, accessToken) {
      const bodyText = body === undefined ? undefined : JSON.stringify(body);
      const headers: Record<string, string> = { 'Accept-Language': getLocale() };
      if (bodyText) headers['Content-Type'] = 'application/json';
      if (accessToken) headers.Authorization = `Bearer ${accessToken}`;
      const timeoutMs = REQUEST_TIMEOUT_MS + new TextEncoder().encode(bodyText ?? '').length / MIN_BYTES_PER_MS;

      const response = await sendWithTimeout(timeoutMs, signal, async (requestSignal) => {
        const fetched = await adapters.fetch(adapters.apiUrl + path, {
          method,
          headers,
          body: bodyText,
          signal: requestSignal,
        });
        return { status: fetched.status, body: await fetched.text(), date: fetched.headers.get('Date') };
      });
      const output = parseResponse(response, responseSchema);
      if (response.date) onServerTime(Date.parse(response.date));
      return output;
    },

    async uploadFile({ path, fileUri, offsetBytes, signal, onProgress }) {
      const headers = {
        'Accept-Language': getLocale(),
        'Content-Type': 'application/octet-stream',
        'Upload-Offset': String(offsetBytes),
      };
      const response = await sendWithTimeout(UPLOAD_IDLE_TIMEOUT_MS, signal, (requestSignal, restartTimeout) =>
        adapters.fileTransfer.uploadFile({
          url: adapters.apiUrl + path,
          headers,
          fileUri,
          offsetBytes,
          signal: requestSignal,
          onProgress(sentBytes) {
            restartTimeout();
            onProgress(sentBytes);
          },
        }),
      );
      return parseResponse(response, UploadResultSchema);
    },
  };
}
