import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import type { Worker } from 'tesseract.js';

/** A guess at a line is worse than a blank, and specks read as letters. */
const MIN_LINE_CONFIDENCE = 45;

/** Loaded on first use, so that a server that scans nothing pays nothing. */
async function startWorker() {
  const { createWorker, OEM, PSM } = (await import('tesseract.js')).default;
  const english = createRequire(import.meta.url).resolve(
    '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  );
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: dirname(english),
    cacheMethod: 'none',
    // The job's promise rejects too; with no handler the process would end.
    errorHandler: () => {},
  });
  await worker.setParameters({
    // One block, so that a label stays on the line of its amount.
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return worker;
}

async function recognise(worker: Worker, image: Buffer) {
  const { data } = await worker.recognize(image, {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .filter((line) => line.confidence >= MIN_LINE_CONFIDENCE)
    .map((line) => line.text.trim())
    .join('\n');
}

/**
 * The text in an image, read on a thread of its own. The thread ends with the
 * scan or the signal, which also gives its memory back.
 */
export async function readText(image: Buffer, signal: AbortSignal) {
  const aborted = new Promise<never>((_, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
  });
  const starting = startWorker();
  try {
    return await Promise.race([
      starting.then((worker) => recognise(worker, image)),
      aborted,
    ]);
  } finally {
    starting.then((worker) => worker.terminate()).catch(() => {});
  }
}
