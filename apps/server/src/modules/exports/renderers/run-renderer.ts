import { execFile } from 'node:child_process';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

const RENDER_TIMEOUT_MS = 100_000;
const MAX_OUTPUT_BYTES = 200 * 1024 * 1024;

/**
 * Runs a script of this directory in a child process, with `inputChunks` as its standard input, and
 * returns its standard output. The PDF and XLSX libraries work synchronously and in memory, so in the
 * server's own process they would stall every other request.
 */
export async function runRenderer(script: 'render-pdf.ts' | 'render-xlsx.ts', inputChunks: Buffer[]): Promise<Buffer> {
  const nodeArguments = ['--import', 'tsx', path.join(import.meta.dirname, script)];
  const execution = promisify(execFile)(process.execPath, nodeArguments, {
    cwd: import.meta.dirname,
    encoding: 'buffer',
    timeout: RENDER_TIMEOUT_MS,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  const { stdin } = execution.child;
  const [{ stdout }] = await Promise.all([execution, stdin && pipeline(Readable.from(inputChunks), stdin)]);
  return stdout;
}
