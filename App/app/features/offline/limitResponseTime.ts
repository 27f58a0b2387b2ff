/** How long a screen waits for the server before it continues with the data on the phone. */
const RESPONSE_TIMEOUT_MS = 2_500;

/** Settles as `response` does, or resolves to null after RESPONSE_TIMEOUT_MS. */
export function limitResponseTime<Result>(response: Promise<Result>): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), RESPONSE_TIMEOUT_MS);
    void response.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
