import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import * as v from 'valibot';
import { ApiError } from '../../http/api-error';
import { SERVICE_UNAVAILABLE } from '../../http/errors';
import type { App } from '../../http/validation';
import type { Dependencies } from '../dependencies';

/** Writes a file, since a permission check passes on a full disk. */
async function probeDirectory(directory: string): Promise<void> {
  const probeFile = path.join(directory, `.health-${randomUUID()}`);
  try {
    await writeFile(probeFile, 'ok');
  } finally {
    await rm(probeFile, { force: true });
  }
}

async function requireHealthy(componentName: string, probe: Promise<unknown>): Promise<void> {
  try {
    await probe;
  } catch (cause) {
    throw new ApiError(SERVICE_UNAVAILABLE, `The ${componentName} is unavailable`, {}, { cause });
  }
}

export function registerHealthRoute(app: App, { database, mediaDirectory }: Dependencies): void {
  app.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        summary: 'Check the database and the media directory',
        response: { 200: v.object({ status: v.string() }) },
      },
    },
    async () => {
      await requireHealthy('database', sql`select 1`.execute(database));
      await requireHealthy('media directory', probeDirectory(mediaDirectory));
      return { status: 'ok' };
    },
  );
}
