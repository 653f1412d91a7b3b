import type { Response } from 'express';

/** Calls `interceptor` in place of ending `response`. It receives the body's size and a function that sends it. */
export function interceptResponseEnd(
  response: Response,
  interceptor: (byteCount: number, sendResponse: () => void) => void,
): void {
  const endResponse = response.end;
  response.end = (...args: unknown[]) => {
    const [body] = args;
    const byteCount = typeof body === 'string' || Buffer.isBuffer(body) ? Buffer.byteLength(body) : 0;
    interceptor(byteCount, () => Reflect.apply(endResponse, response, args));
    return response;
  };
}
