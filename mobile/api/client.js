import { SECOND } from "@handrail/core/dates.js";
import { bodyOf, noAnswer, signedOut } from "./errors.js";

export const SILENCE_LIMIT = 20 * SECOND;

/**
 * Calls the server. With a `userId`, calls go as that user and only while they are signed in, so
 * one person's outbox can never leave under the next person's token.
 */
export function createClient({ services: { http, apiUrl, clock }, session, userId }) {
  let refreshing = null;

  /** Runs `send` until it goes silent for too long. Each sign of progress restarts the wait. */
  async function untilSilent(send, { signal, patience = SILENCE_LIMIT }) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    let cancelDeadline = clock.after(patience, abort);
    let isOver = false;
    function onProgress() {
      cancelDeadline();
      if (!isOver) cancelDeadline = clock.after(patience, abort);
    }

    if (signal?.aborted) abort();
    signal?.addEventListener("abort", abort);
    try {
      return await send({ signal: controller.signal, onProgress });
    } catch (error) {
      throw Object.assign(noAnswer(), { cause: error });
    } finally {
      isOver = true;
      cancelDeadline();
      signal?.removeEventListener("abort", abort);
    }
  }

  const viaAxios =
    (method, path, { body, params }) =>
    ({ headers, signal, onProgress }) =>
      http.request({
        method,
        url: apiUrl + path,
        data: body,
        params,
        headers,
        signal,
        onUploadProgress: onProgress,
        onDownloadProgress: onProgress,
        validateStatus: null,
      });

  function ownSession() {
    const current = session.current();
    if (current?.user.id !== userId || current.isExpired) throw signedOut();
    return current;
  }

  async function refresh({ refreshToken }) {
    try {
      const send = viaAxios("post", "/auth/refresh", { body: { refreshToken } });
      const { accessToken } = bodyOf(await untilSilent(send, {}));
      session.amend(refreshToken, { accessToken });
    } catch (error) {
      if (error.status === 401) session.amend(refreshToken, { isExpired: true });
      throw error;
    } finally {
      refreshing = null;
    }
  }

  /** `send({ headers, signal, onProgress })` makes the request, and gives `{ status, data }`. */
  async function call(send, options = {}) {
    if (!userId) return bodyOf(await untilSilent(send, options));

    const sendWith = async ({ accessToken }) => {
      const headers = { Authorization: `Bearer ${accessToken}` };
      return bodyOf(await untilSilent((watch) => send({ ...watch, headers }), options));
    };
    const used = ownSession();
    try {
      return await sendWith(used);
    } catch (error) {
      if (error.status !== 401) throw error;
      // Calls that are refused together share one refresh.
      if (ownSession().accessToken === used.accessToken) await (refreshing ??= refresh(used));
      return sendWith(ownSession());
    }
  }

  const withBody = (method) => (path, body) => call(viaAxios(method, path, { body }));

  return {
    call,
    urlOf: (path) => apiUrl + path,
    get: (path, params, options) => call(viaAxios("get", path, { params }), options),
    post: withBody("post"),
    put: withBody("put"),
    patch: withBody("patch"),
    delete: withBody("delete"),
  };
}
