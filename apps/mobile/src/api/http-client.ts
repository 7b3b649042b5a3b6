import { EXTENSION_BY_MIME, type UploadResult, UploadResultSchema } from '@field-reporting/domain/attachments';
import { ErrorResponseSchema } from '@field-reporting/domain/errors';
import type { Locale } from '@field-reporting/domain/locale';
import * as v from 'valibot';
import type { FileUpload, HttpResponse, ServiceAdapters } from '../platform/service-adapters';
import { ApiError, NetworkError, PayloadTooLargeError } from './errors';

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

export interface DownloadRequest {
  path: string;
  /** The expected size, which sets the timeout. */
  sizeBytes: number;
  signal?: AbortSignal;
}

export interface HttpClient {
  downloadFile: (request: DownloadRequest, accessToken: string) => Promise<Uint8Array<ArrayBuffer>>;
  requestJson: <Output>(request: JsonRequest<Output>, accessToken?: string) => Promise<Output>;
  uploadFile: (request: UploadRequest) => Promise<UploadResult>;
}

interface HttpClientOptions {
  getLocale: () => Locale;
  onServerTime: (serverTimeMs: number) => void;
}

function calculateTimeoutMs(bodyBytes: number): number {
  return REQUEST_TIMEOUT_MS + bodyBytes / MIN_BYTES_PER_MS;
}

function parseJsonBody(body: string): unknown {
  return v.safeParse(v.pipe(v.string(), v.parseJson()), body).output;
}

/** Trusts a status only together with a body in our format, because captive portals answer with any status. */
function createResponseError({ status, body }: HttpResponse): Error {
  const json = parseJsonBody(body);
  if (status >= 400 && v.is(ErrorResponseSchema, json)) return new ApiError(status, json.error);
  if (status === 413) return new PayloadTooLargeError('A proxy answered with status 413');
  return new NetworkError('unexpected_response');
}

function parseResponse<Output>(response: HttpResponse, schema: v.GenericSchema<unknown, Output>): Output {
  const result = v.safeParse(schema, parseJsonBody(response.body));
  if (response.status >= 200 && response.status < 300 && result.success) return result.output;
  throw createResponseError(response);
}

/** On Android, Expo's fetch returns the bytes received so far when the connection drops. */
async function readWholeBody(response: Response): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const expectedBytes = Number(response.headers.get('Content-Length'));
  if (bytes.length < expectedBytes)
    throw new Error(`The body ended after ${bytes.length} bytes of Content-Length ${expectedBytes}`);
  return bytes;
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
      const result = await sendRequest(controller.signal, restartTimeout);
      // On Android, Expo's fetch ends an aborted body without an error.
      if (controller.signal.aborted) throw new Error('The request was aborted during its response');
      return result;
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
      const timeoutMs = calculateTimeoutMs(new TextEncoder().encode(bodyText ?? '').length);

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
      const serverTimeMs = Date.parse(response.date ?? '');
      if (!Number.isNaN(serverTimeMs)) onServerTime(serverTimeMs);
      return output;
    },

    async downloadFile({ path, sizeBytes, signal }, accessToken) {
      const headers = { 'Accept-Language': getLocale(), Authorization: `Bearer ${accessToken}` };
      const result = await sendWithTimeout(calculateTimeoutMs(sizeBytes), signal, async (requestSignal) => {
        const fetched = await adapters.fetch(adapters.apiUrl + path, { method: 'GET', headers, signal: requestSignal });
        const isFile = fetched.status === 200 && (fetched.headers.get('Content-Type') ?? '') in EXTENSION_BY_MIME;
        return isFile ? readWholeBody(fetched) : { status: fetched.status, body: await fetched.text() };
      });
      if (result instanceof Uint8Array) return result;
      throw createResponseError(result);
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
