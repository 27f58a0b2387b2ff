const ERROR_NAMES = {
  400: 'INVALID_REQUEST',
  401: 'AUTHENTICATION_FAILURE',
  403: 'NOT_AUTHORIZED',
  404: 'RESOURCE_NOT_FOUND',
  422: 'UNPROCESSABLE_ENTITY',
  500: 'INTERNAL_SERVER_ERROR',
};

export type FakeErrorStatus = keyof typeof ERROR_NAMES;

export class FakePayPalError extends Error {
  readonly status: FakeErrorStatus;

  constructor(status: FakeErrorStatus, issue = ERROR_NAMES[status]) {
    super(issue);
    this.status = status;
  }

  toJSON() {
    return {
      name: ERROR_NAMES[this.status],
      message: this.message,
      debug_id: 'fake',
      details: [{ issue: this.message }],
    };
  }
}
