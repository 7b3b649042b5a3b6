import type { Locale } from '@field-reporting/domain/locale';
import type { Generated } from 'kysely';

export interface AccountTables {
  organisations: { id: Generated<string>; name: string };
  users: {
    id: Generated<string>;
    orgId: string;
    email: string | null;
    displayName: string;
    locale: Generated<Locale>;
    isAdmin: Generated<boolean>;
    isActive: Generated<boolean>;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    createdAt: Generated<string>;
    lastUsedAt: Generated<string>;
    revokedAt: string | null;
  };
  signInCodes: {
    userId: string;
    codeHash: string | null;
    expiresAt: string;
    attemptCount: Generated<number>;
    sentCount: number;
    sentCountResetsAt: string;
    failureCount: Generated<number>;
    failureCountResetsAt: string;
  };
}
