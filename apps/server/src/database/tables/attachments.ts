import type { Generated } from 'kysely';

export interface AttachmentTables {
  attachments: {
    id: string;
    projectId: string;
    reportId: string;
    uploaderId: string;
    key: string;
    mime: string;
    sizeBytes: number;
    sha256: string;
    createdAt: Generated<string>;
  };
}
