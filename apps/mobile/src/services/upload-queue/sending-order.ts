import type { QueueItem } from '../../database/queue-items';

/**
 * Leaves out each follow-up entry that has an item of the same report before it, even a failed one: the server
 * judges an entry by the state that the earlier ones left. `unsentItems` is in sending order.
 */
export function selectUnblockedItems(unsentItems: QueueItem[]): QueueItem[] {
  const blockedReportIds = new Set<string>();
  const unblockedItems: QueueItem[] = [];
  for (const item of unsentItems) {
    if (item.id === item.reportId || !blockedReportIds.has(item.reportId)) unblockedItems.push(item);
    blockedReportIds.add(item.reportId);
  }
  return unblockedItems;
}
