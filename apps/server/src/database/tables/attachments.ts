import type { Generated } from 'kysely';

export interface AttachmentTables {
  attachments: {
    id: string;
    projectId: string;
    reportId: string;
    ownerReportId: string | null;
    uploaderId: string;
    key: string;
    mime: string;
    sizeBytes: number;
    sha256: string;
    lastActiveAt: Generated<string>;
  };
}
