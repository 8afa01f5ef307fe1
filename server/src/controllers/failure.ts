/** A controller could not be read. The message is written for the keeper. */
export class ControllerFailure extends Error {
  constructor(
    message: string,
    /** `expired` means that only new credentials can help. */
    readonly status: 'error' | 'expired' = 'error',
  ) {
    super(message);
  }
}
