import type * as z from 'zod';
import { perServer } from '../app/perServer';
import { parseEnv } from './env';

/** Declares a subject's environment variables; the result reads them. */
export const defineSettings = <Shape extends z.ZodRawShape>(shape: Shape) =>
  perServer(({ config }) => parseEnv(shape, config.env));
