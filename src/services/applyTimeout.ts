/** Settles like `request`, or rejects if it is still pending after `timeoutMs`. */
export function applyTimeout<Result>(
  request: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`request did not settle within ${timeoutMs} ms`)),
      timeoutMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
