import { hasPermission, type Permission, type Role } from '@field-reporting/domain/permissions';
import { ApiError } from '../../http/api-error';
import { FORBIDDEN } from '../../http/errors';
import { NOT_A_MEMBER } from './errors';

interface Membership {
  projectId: string;
  role: Role;
  timezone: string;
  syncEpoch: string;
}

/** The signed-in user behind a request, as the database describes them now. */
export interface Caller {
  userId: string;
  orgId: string;
  isAdmin: boolean;
  memberships: Membership[];
}

/** A caller within one project. */
export interface Member extends Membership {
  userId: string;
  orgId: string;
}

export function requireMember({ userId, orgId, memberships }: Caller, projectId: string): Member {
  const membership = memberships.find((candidate) => candidate.projectId === projectId);
  if (!membership) throw new ApiError(NOT_A_MEMBER, `User ${userId} is not a member of project ${projectId}`);
  return { userId, orgId, ...membership };
}

export function requirePermission(member: Member, permission: Permission): void {
  if (!hasPermission(member.role, permission)) {
    throw new ApiError(FORBIDDEN, `Role ${member.role} lacks the permission ${permission}`);
  }
}
