/** Thrown by a handler to answer with `status` and the JSON `body`. */
export class HttpError extends Error {
  readonly status: number;
  readonly body: object;

  constructor(status: number, body: { message: string } & Record<string, unknown>) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

export function createPermissionError(permission: string): HttpError {
  return new HttpError(403, {
    message: `Missing required permission(s): ${permission}`,
    error: { missing_permissions: [permission] },
  });
}
