import { fileURLToPath } from 'node:url';
import postcss from 'postcss';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import tailwind from 'tailwindcss';
import loadConfig from 'tailwindcss/loadConfig';
import { expect, test, vi } from 'vitest';

const client = fileURLToPath(new URL('..', import.meta.url));

vi.stubEnv('NATIVEWIND_OS', 'ios');
const config = loadConfig(`${client}tailwind.config.js`);

/** The classes of which NativeWind gives a phone less than a browser gets. */
async function partlyDropped(content) {
  const { css } = await postcss(tailwind({ ...config, content })).process(
    '@tailwind utilities;',
    { from: undefined },
  );
  const { rules } = cssToReactNativeRuntime(css);
  return Object.keys(rules).filter(
    // Tailwind takes plain words in the source, such as "table", for classes.
    (name) => /[-:]/.test(name) && rules[name].warnings?.length,
  );
}

test('a phone keeps the basis of 0 when a later class sets it back to auto', async () => {
  const resets = [
    'wide:basis-auto',
    'wide:flex-auto',
    'wide:flex-initial',
    'wide:flex-none',
  ];
  const dropped = await partlyDropped([{ raw: `flex-1 ${resets.join(' ')}` }]);
  expect(dropped.sort()).toEqual(resets);
});

test('every class in the app holds on a phone, or is marked web:', async () => {
  const files = config.content.files.map((glob) => client + glob.slice(2));
  expect(await partlyDropped(files)).toEqual([]);
});
