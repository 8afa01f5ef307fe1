import type { FastifyReply } from 'fastify';
import type { Context } from '../app/context';

export const cookieOptions = ({ config }: Context, { request }: FastifyReply) =>
  ({
    path: '/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure:
      request.protocol === 'https' || config.publicUrl.startsWith('https:'),
  }) as const;
