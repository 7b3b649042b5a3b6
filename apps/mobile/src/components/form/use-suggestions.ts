import { findSuggestions, type Suggestions } from '../../database/form-suggestions';
import { useSession } from '../../state/contexts';
import { useToday } from '../../state/use-now';
import { useProjectQuery } from '../../state/use-project-query';

export function useSuggestions(): Suggestions | undefined {
  const session = useSession();
  const today = useToday();
  return useProjectQuery(['suggestions', today], (_database, projectId) => findSuggestions(session, projectId, today));
}
