/** A call that did not succeed. `status` is 0 when no answer came from Handrail's server. */
export class ApiError extends Error {
  constructor(status, { code, message, fields, record }) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.record = record;
  }
}

export const noAnswer = () =>
  new ApiError(0, {
    code: "no_answer",
    message: "Handrail's server cannot be reached. Check your signal and try again.",
  });

export const signedOut = () =>
  new ApiError(401, { code: "signed_out", message: "Sign in to continue." });

const isObject = (value) => typeof value === "object" && value !== null;

/** Gives a reply's body, or throws what it means. A Wi-Fi login page's reply is no answer at all. */
export function bodyOf({ status, data }) {
  if (status === 204) return null;
  if (status < 300 && isObject(data)) return data;
  if (isObject(data) && data.code && data.message) throw new ApiError(status, data);

  // What is left did not come from Handrail, but a proxy in front of it may have something to say.
  if (status === 413)
    throw new ApiError(status, { code: "too_large", message: "This is too large to send." });
  if (status >= 500 || status === 408 || status === 429) {
    throw new ApiError(status, { code: "busy", message: "The server is busy. Try again shortly." });
  }
  throw noAnswer();
}
