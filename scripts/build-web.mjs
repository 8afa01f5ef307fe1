import { generateSW } from 'workbox-build';
import { expoExport, fromRoot } from './run.mjs';

const OUTPUT = fromRoot('dist/web');

/**
 * Copied into the service worker. Pages come from the server while it answers,
 * so that a reload brings a new release, and from the saved copy otherwise.
 */
async function openPage({ request }) {
  const saved = await caches.match('/index.html', { ignoreSearch: true });
  if (!saved) return fetch(request);
  const live = await Promise.race([
    fetch(request).catch(() => undefined),
    new Promise((resolve) => setTimeout(resolve, 5_000)),
  ]);
  return live && live.status < 502 ? live : saved;
}

expoExport([
  '--platform',
  'web',
  '--output-dir',
  OUTPUT,
  ...process.argv.slice(2),
]);

const { warnings } = await generateSW({
  swDest: `${OUTPUT}/sw.js`,
  globDirectory: OUTPUT,
  globPatterns: ['**/*'],
  // The default skips node_modules, and the fonts' paths have that in them.
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  directoryIndex: null,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  runtimeCaching: [
    {
      urlPattern: ({ request }) => request.mode === 'navigate',
      handler: openPage,
    },
  ],
});

if (warnings.length > 0) throw new Error(warnings.join('\n'));
