import type { ApiError } from '@reef/core/sync/protocol';
import { isAxiosError } from 'axios';

const responseOf = (error: unknown) =>
  isAxiosError<{ error?: Partial<ApiError>; ended?: unknown } | undefined>(
    error,
  )
    ? error.response
    : undefined;

/** The server was not reached, or its answer never came. */
export const isOffline = (error: unknown) =>
  isAxiosError(error) && !error.response;

export const errorStatus = (error: unknown) => responseOf(error)?.status;

export const errorBody = (error: unknown) => responseOf(error)?.data;

export const errorCode = (error: unknown) => errorBody(error)?.error?.code;

export function describeError(error: unknown) {
  if (isOffline(error)) {
    return 'Needs connection. Check that you are online and try again.';
  }
  const response = responseOf(error);
  if (response) {
    return (
      response.data?.error?.message ??
      `The server answered with error ${response.status}. Try again shortly.`
    );
  }
  return error instanceof Error ? error.message : String(error);
}
