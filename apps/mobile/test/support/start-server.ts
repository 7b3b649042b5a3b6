import path from 'node:path';
import { startTemporaryServer } from '../../../server/dev/start-temporary-server';

export default async function startServer() {
  globalThis.temporaryServer = await startTemporaryServer(path.resolve(__dirname, '../../../..'));
  process.env.TEMPORARY_SERVER = JSON.stringify(globalThis.temporaryServer);
}
