import { readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 10;

function listSignInCodes(outputFile: string, email: string): string[] {
  const prefix = `Sign-in code for ${email}: `;
  return readFileSync(outputFile, 'utf8')
    .split('\n')
    .filter((line) => line.startsWith(prefix))
    .map((line) => line.slice(prefix.length));
}

/** Runs `requestCode`, and returns the code that the dev server then prints for `email`. */
export async function readSignInCode(
  outputFile: string,
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const earlierCodeCount = listSignInCodes(outputFile, email).length;
  await requestCode();
  for (let elapsedMs = 0; elapsedMs < TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    const code = listSignInCodes(outputFile, email)[earlierCodeCount];
    if (code) return code;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`No sign-in code for ${email} appeared in ${outputFile} within ${TIMEOUT_MS} ms`);
}
