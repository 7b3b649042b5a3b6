import { calculateProgress, type ChecklistProgress } from '@field-reporting/domain/reports/checklist';
import { listSearchWords } from '@field-reporting/domain/reports/search-text';
import { compareNames } from '@field-reporting/domain/text';
import {
  buildInspectionSearchText,
  countHeaders,
  type HeaderFilter,
  type InspectionHeader,
  type InspectionView,
  listFirstHeaders,
} from '../../database/synced/inspection-headers';
import type { QueueState } from '../../database/user-database';
import { type Checklist, type ChecklistContext, listNcrPointIds, loadChecklists, loadLocalWork } from './checklists';

export interface InspectionSummary extends InspectionHeader, ChecklistProgress {
  /** The user still has something to do: a point to answer, a draft to complete or a refused report to correct. */
  isOpen: boolean;
  hasDraft: boolean;
  queueState: QueueState | null;
}

export interface InspectionQuery {
  view: InspectionView;
  scope: 'mine' | 'project';
  searchText: string;
  limit: number;
}

export interface InspectionPage {
  items: InspectionSummary[];
  hasMore: boolean;
  /** How many inspections the `missingNcr` view has in the whole project, whatever the scope. */
  missingNcrCount: number;
}

function summarizeChecklist({
  points,
  draft,
  submission,
  isPlanned,
  ncrDraftIdByPoint,
  ...header
}: Checklist): InspectionSummary {
  const progress = calculateProgress(points, draft?.answers ?? {});
  const queueState = submission?.queueState ?? null;
  const hasDraft = draft !== null;
  const isOpen = progress.doneCount < progress.pointCount || hasDraft || queueState === 'failed';
  return { ...header, ...progress, isOpen, queueState, hasDraft };
}

function isInView(summary: InspectionSummary, view: InspectionView): boolean {
  return view === 'missingNcr' ? summary.missingNcrCount > 0 : summary.isOpen === (view === 'open');
}

function matchesSearch(header: InspectionHeader, searchWords: string[]): boolean {
  return searchWords.every((word) => buildInspectionSearchText(header).includes(word));
}

function compareHeaders(first: InspectionHeader, second: InspectionHeader, dateOrder: 'asc' | 'desc'): number {
  if (first.date === second.date)
    return compareNames(first.locationName, second.locationName) || compareNames(first.title, second.title);
  const ascendingOrder = first.date < second.date ? -1 : 1;
  return dateOrder === 'asc' ? ascendingOrder : -ascendingOrder;
}

/**
 * Lists open inspections oldest first and the other views newest first, then by location. SQLite filters
 * the synced inspections. The few with answers on this phone are filtered here, and count as the user's own.
 */
export async function loadInspectionPage(
  context: ChecklistContext,
  projectId: string,
  { view, scope, searchText, limit }: InspectionQuery,
): Promise<InspectionPage> {
  const { database, user } = context;
  const localWork = await loadLocalWork(context, projectId);
  async function loadSummaries(inspectionIds: string[]): Promise<InspectionSummary[]> {
    return (await loadChecklists(context, projectId, inspectionIds, localWork)).map(summarizeChecklist);
  }

  const localIds = [...new Set(localWork.reports.map(({ content }) => content.inspectionId))];
  const localSummaries = await loadSummaries(localIds);

  const searchWords = listSearchWords(searchText);
  const filter: HeaderFilter = {
    projectId,
    view,
    assigneeId: scope === 'mine' ? user.id : null,
    searchWords,
    excludedIds: localIds,
    localNcrPointIds: listNcrPointIds(localWork.ncrs),
  };
  const dateOrder = view === 'open' ? 'asc' : 'desc';
  const syncedHeaders = await listFirstHeaders(database, filter, dateOrder, limit + 1);

  const headers = [...localSummaries.filter((summary) => isInView(summary, view)), ...syncedHeaders]
    .filter((header) => matchesSearch(header, searchWords))
    .sort((first, second) => compareHeaders(first, second, dateOrder));
  return {
    items: await loadSummaries(headers.slice(0, limit).map(({ id }) => id)),
    hasMore: headers.length > limit,
    missingNcrCount:
      localSummaries.filter((summary) => isInView(summary, 'missingNcr')).length +
      (await countHeaders(database, { ...filter, view: 'missingNcr', assigneeId: null, searchWords: [] })),
  };
}
