import type { AccessAction } from '@field-reporting/domain/admin/access-log';
import type { Role } from '@field-reporting/domain/permissions';
import type { Generated } from 'kysely';

export interface AccessLogTables {
  accessLog: {
    id: Generated<number>;
    orgId: string;
    createdAt: Generated<string>;
    actorId: string | null;
    userId: string;
    action: AccessAction;
    projectId: string | null;
    role: Role | null;
    email: string | null;
  };
}
