import type { Actor } from '@field-reporting/domain/follow-up/rules';
import { useProject, useSession } from '../../state/contexts';

export function useActor(): Actor {
  return { userId: useSession().user.id, role: useProject().role };
}
