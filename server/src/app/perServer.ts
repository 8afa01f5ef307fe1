import type { Config } from '../config/config';

/** Makes a value once for each server, since tests run many in a process. */
export function perServer<T, C extends { config: Config }>(
  create: (context: C) => T,
): (context: C) => T {
  const made = new WeakMap<Config, T>();
  return (context) => {
    if (!made.has(context.config)) made.set(context.config, create(context));
    return made.get(context.config) as T;
  };
}
