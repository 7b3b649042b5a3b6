import {
  formatIssuePosition,
  IMPORT_KINDS,
  ImportOptionsSchema,
  ImportPreviewSchema,
  ImportResultSchema,
  MAX_IMPORT_BYTES,
} from '@field-reporting/domain/imports';
import { type Locale, resolveLocale } from '@field-reporting/domain/locale';
import type { FieldErrors } from '@field-reporting/domain/validation/field-errors';
import { UuidSchema } from '@field-reporting/domain/validation/primitives';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { Database } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { sendFile, XLSX_MIME } from '../../http/send-file';
import type { App } from '../../http/validation';
import { requireProject } from '../admin/projects';
import type { Dependencies } from '../dependencies';
import { buildTemplate } from './build-template';
import { IMPORT_REFUSED } from './errors';
import { ImportError } from './import-error';
import { applyImport, type ImportRequest, previewImport } from './run-import';

const ImportParamsSchema = v.object({ projectId: UuidSchema, kind: v.picklist(IMPORT_KINDS) });
const ImportQuerySchema = v.object({ ...ImportOptionsSchema.entries, fileName: v.optional(v.string()) });
const FILE_REQUEST_SCHEMA = {
  params: ImportParamsSchema,
  querystring: ImportQuerySchema,
  consumes: ['application/octet-stream'],
};

interface FileRequest extends Pick<FastifyRequest, 'caller' | 'headers' | 'body'> {
  params: v.InferOutput<typeof ImportParamsSchema>;
  query: v.InferOutput<typeof ImportQuerySchema>;
}

async function buildImportRequest(database: Database, request: FileRequest): Promise<ImportRequest> {
  const { orgId } = request.caller;
  const { fileName, ...options } = request.query;
  return {
    kind: request.params.kind,
    project: { ...(await requireProject(database, orgId, request.params.projectId)), orgId },
    locale: resolveLocale(request.headers['accept-language']),
    bytes: Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0),
    fileName,
    options,
  };
}

function convertToApiError(error: ImportError, locale: Locale): ApiError {
  const fields: FieldErrors = {};
  for (const issue of error.translateIssues(locale)) fields[formatIssuePosition(issue, locale)] ??= issue.message;
  return new ApiError(IMPORT_REFUSED, error.message, { fields });
}

/** Needs a scope of its own, in which the body is the file's bytes whatever its Content-Type. */
function registerFileRoutes(scope: App, database: Database): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  scope.post(
    '/admin/projects/:projectId/imports/:kind/preview',
    {
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        summary: 'Show what importing a file would create and change, or its errors',
        ...FILE_REQUEST_SCHEMA,
        response: { 200: ImportPreviewSchema },
      },
    },
    async (request) => previewImport(database, await buildImportRequest(database, request)),
  );

  scope.post(
    '/admin/projects/:projectId/imports/:kind',
    {
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        summary: 'Import a file, all or nothing',
        ...FILE_REQUEST_SCHEMA,
        response: { 200: ImportResultSchema },
      },
    },
    async (request) => {
      const importRequest = await buildImportRequest(database, request);
      try {
        return { counts: await applyImport(database, importRequest, request.caller.userId) };
      } catch (error) {
        throw error instanceof ImportError ? convertToApiError(error, importRequest.locale) : error;
      }
    },
  );
}

export function registerImportRoutes(app: App, { database }: Dependencies): void {
  app.register((fileScope: App, _options, done) => {
    registerFileRoutes(fileScope, database);
    done();
  });

  app.get(
    '/admin/projects/:projectId/imports/:kind/template',
    {
      schema: {
        summary: 'Download an example file, in the language of Accept-Language',
        params: ImportParamsSchema,
        produces: [XLSX_MIME],
      },
    },
    async ({ caller: { orgId }, params: { projectId, kind }, headers }, reply) => {
      const project = { ...(await requireProject(database, orgId, projectId)), orgId };
      const locale = resolveLocale(headers['accept-language']);
      return sendFile(reply, XLSX_MIME, `${kind}.xlsx`, await buildTemplate(database, { kind, project, locale }));
    },
  );
}
