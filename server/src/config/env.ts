import * as z from 'zod';
import { OperatorError } from '../app/operatorError';

export type Env = Record<string, string | undefined>;

/** An empty variable counts as unset. */
export function parseEnv<Shape extends z.ZodRawShape>(shape: Shape, env: Env) {
  const given = Object.entries(env).filter(([, value]) => value);
  const parsed = z.object(shape).safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new OperatorError(
    parsed.error.issues
      .map((issue) => `${String(issue.path[0])}: ${issue.message}`)
      .join('\n'),
  );
}
