import type { AddressInfo } from 'node:net';
import { createApi } from '../http/createApi';
import { httpAddress } from '../config/config';
import type { Context } from './context';
import { OperatorError } from './operatorError';

export async function listen(context: Context) {
  const { config } = context;
  const api = await createApi(context);
  await api.ready();
  try {
    await api.listen({ host: config.host, port: config.port });
  } catch (error) {
    await api.close();
    throw new OperatorError(
      `Can't listen on ${config.host}:${config.port} (${(error as Error).message}). Set HOST or PORT to another.`,
    );
  }
  const { port } = api.server.address() as AddressInfo;
  const url = httpAddress(config.host, port);
  if (!config.env.PUBLIC_URL) config.publicUrl = url;
  return { api, url };
}
