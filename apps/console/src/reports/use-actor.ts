import type { Actor } from '@field-reporting/domain/follow-up/rules';
import { useProject, useViewer } from '../api/viewer';

/** The signed-in user as the follow-up rules see them. */
export function useActor(): Actor {
  const { user } = useViewer();
  const { role } = useProject();
  if (!role) throw new Error('useActor was called outside MemberGuard');
  return { userId: user.id, role };
}
