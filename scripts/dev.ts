import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '..');
const SERVER_PORT = process.env.PORT ?? '3000';
const METRO_PORT = '8081';
const PREVIEW_PORT = '8082';
const CONSOLE_PORT = '5173';

/** The address at which a phone on the same network reaches this computer. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? '127.0.0.1';
}

const environment = {
  HOST: '0.0.0.0',
  API_URL: `http://127.0.0.1:${SERVER_PORT}`,
  PUBLIC_URL: `http://localhost:${CONSOLE_PORT}`,
  EXPO_PUBLIC_API_URL: `http://${findLanAddress()}:${SERVER_PORT}`,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  ...process.env,
};

const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children.splice(0)) child.kill();
}

function startTool(toolName: string, toolArguments: string[], workspace: string, stdio: StdioOptions): void {
  const executable = path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', toolName);
  const child = spawn(executable, toolArguments, {
    cwd: path.join(REPOSITORY_DIRECTORY, workspace),
    env: environment,
    stdio,
  });
  children.push(child);
  child.on('exit', (exitCode) => {
    if (children.includes(child)) process.exitCode = exitCode ?? 0;
    stopChildren();
  });
}

/** Returns false if the tools stop first. */
async function waitUntilListening(url: string): Promise<boolean> {
  while (children.length > 0) {
    if (await fetch(url).catch(() => null)) return true;
    await setTimeout(250);
  }
  return false;
}

process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

startTool('tsx', ['apps/server/dev/main.ts'], '.', ['ignore', 'inherit', 'inherit']);
if (await waitUntilListening(`http://127.0.0.1:${SERVER_PORT}/health`)) {
  const stderrOnly: StdioOptions = ['pipe', 'ignore', 'inherit'];
  startTool('vite', ['--port', CONSOLE_PORT, '--strictPort'], 'apps/console', stderrOnly);
  startTool('expo', ['start', '--localhost', '--port', PREVIEW_PORT], 'apps/mobile-preview', stderrOnly);
  // Metro prints its QR code only when it owns the terminal.
  startTool('expo', ['start', '--port', METRO_PORT], 'apps/mobile', 'inherit');
}

const toolUrls = [METRO_PORT, PREVIEW_PORT, CONSOLE_PORT].map((port) => `http://localhost:${port}/status`);
if ((await Promise.all(toolUrls.map(waitUntilListening))).every(Boolean)) {
  console.log(`
  Phone     scan the QR code with Expo Go (the app calls ${environment.EXPO_PUBLIC_API_URL})
  Preview   http://localhost:${PREVIEW_PORT}/?apiPort=${SERVER_PORT}
  Console   http://localhost:${CONSOLE_PORT}/console/
  API       http://localhost:${SERVER_PORT}/openapi.json

  Demo accounts: technician@example.com, supervisor@example.com, qhsse@example.com, admin@example.com
  Sign-in codes appear here. Ctrl-C stops everything.
`);
}
