// The demo's server and the web app, each reloaded when a file is saved.
import concurrently from 'concurrently';
import { EXPO_ENV, fromRoot } from './run.mjs';

const port = Number(process.env.PORT ?? 8081);
const apiPort = port + 1;

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'tsx watch --clear-screen=false server/src/cli.ts demo',
      cwd: fromRoot(''),
      env: { PORT: String(apiPort) },
    },
    {
      name: 'app',
      command: `expo start --localhost --port ${port}`,
      cwd: fromRoot('client'),
      env: { ...EXPO_ENV, DEV_API_URL: `http://127.0.0.1:${apiPort}` },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

console.log(`Open http://localhost:${port}`);
await result.catch(() => process.exit(1));
