// Patterns for `<method> <path>`.
export const ANY_REQUEST = /./;
export const PROJECT_PUT = /^PUT \/projects\//;
export const REPORT_PUT = /^PUT \/projects\/.+\/reports\//;
export const ALERT_PUT = /^PUT \/projects\/.+\/alerts\//;
export const ENTRY_PUT = /^PUT \/projects\/.+\/follow-ups\//;
export const UPLOAD_START = /^POST \/uploads$/;
export const UPLOAD_PUT = /^PUT \/uploads\//;
export const TOKEN_REFRESH = /^POST \/auth\/refresh$/;
export const PROJECT_LIST = /^GET \/me\/projects$/;
export const SYNC_PAGE = /^GET \/projects\//;

// A fault replaces one request, with the parameters of `FakeNetwork.interceptRequest`.

export async function dropRequest() {
  throw new TypeError('Network request failed');
}

export async function dropResponse(url, init, sendRequest) {
  const response = await sendRequest(url, init);
  await response.arrayBuffer();
  return dropRequest();
}

export async function duplicateRequest(url, init, sendRequest) {
  const [first, second] = await Promise.all([sendRequest(url, init), sendRequest(url, init)]);
  await first.arrayBuffer();
  return second;
}

/** Gives no answer until the phone aborts the request. */
export function stallRequest(_url, { signal }) {
  return new Promise((_resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** Delivers only the first `fraction` of the body. */
export function interruptBody(fraction) {
  return (url, init, sendRequest) =>
    dropResponse(url, { ...init, body: init.body.slice(0, Math.floor(init.body.length * fraction)) }, sendRequest);
}

/** Answers as a captive portal or a proxy does. */
export function respondWithHtml(status) {
  return async () =>
    new Response('<html>Accept the terms to continue</html>', { status, headers: { 'Content-Type': 'text/html' } });
}

/** Answers in our server's error format. */
export function respondWithError(status, code = 'injected_error') {
  return async () => Response.json({ error: { code, message: code, userMessage: `Text of ${code}` } }, { status });
}

/** The server stores the item, but the phone sees a permanent failure. */
export async function replaceResponseWithError(url, init, sendRequest) {
  await (await sendRequest(url, init)).arrayBuffer();
  return respondWithError(409)();
}
