import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Command } from 'commander';
import type { Context } from './context';
import { closeContext, openContext } from './openContext';
import { serve } from './serve';
import { SUBJECTS } from './subjects';
import { readConfig } from '../config/config';
import { requireDatabase } from '../db/connect';
import { demoConfig, SAMPLE_EMAIL, seedDemo } from '../demo/demo';

async function withContext<T>(
  action: (context: Context) => Promise<T>,
  config = readConfig(process.env),
): Promise<T> {
  const context = await openContext(config, SUBJECTS);
  try {
    return await action(context);
  } finally {
    await closeContext(context);
  }
}

async function withExistingContext<T>(
  action: (context: Context) => Promise<T>,
) {
  const config = readConfig(process.env);
  requireDatabase(config);
  return withContext(action, config);
}

async function demo() {
  const folder = await mkdtemp(join(tmpdir(), 'reef-demo-'));
  const note = `Demo: sign in as ${SAMPLE_EMAIL} with any password. Nothing is kept.`;
  try {
    await withContext(
      async (context) => {
        await seedDemo(context);
        await serve(context, note);
      },
      demoConfig(process.env, folder),
    );
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

export function addServerCommands(program: Command) {
  program
    .command('serve', { isDefault: true })
    .description('serve the API and the web app on one port')
    .action(() => withContext(serve));
  program
    .command('demo')
    .description('serve a sample account on stand-ins, keeping nothing')
    .action(demo);
  for (const subject of SUBJECTS)
    subject.commands?.(program, withExistingContext);
}
