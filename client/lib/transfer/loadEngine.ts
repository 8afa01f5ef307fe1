/** A browser saves this chunk soon after sign-in, and then has it offline. */
export const loadEngine = () =>
  import('./engine').catch((cause: unknown) => {
    throw new Error(
      'This part of the app has not been downloaded yet. Go online and try again; after that it works offline.',
      { cause },
    );
  });
