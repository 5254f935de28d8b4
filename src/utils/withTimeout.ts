import { ServerError } from "@/src/types/server";

export const REQUEST_TIMEOUT_MS = 20_000;

/** The request is not cancelled, so its outcome after a timeout is unknown. */
export const withTimeout = <Result>(
  request: Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ServerError("timeout", `No response within ${timeoutMs} ms`)),
      timeoutMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
