import type { QueueItem } from '../../database/local/queue-items';

/**
 * Omits each follow-up entry that has an item of the same report before it, even a failed one, because the server
 * checks an entry against the result of the earlier ones. Also omits a correction whose original is unsent, as after
 * a restore from backup, because the server would store both as separate reports. `unsentItems` is in sending order.
 */
export function selectUnblockedItems(unsentItems: QueueItem[]): QueueItem[] {
  const unsentIds = new Set(unsentItems.map(({ id }) => id));
  const earlierReportIds = new Set<string>();
  const unblockedItems: QueueItem[] = [];
  for (const item of unsentItems) {
    const isBlockedEntry = item.id !== item.reportId && earlierReportIds.has(item.reportId);
    const isBlockedCorrection = item.prerequisiteId !== null && unsentIds.has(item.prerequisiteId);
    if (!isBlockedEntry && !isBlockedCorrection) unblockedItems.push(item);
    earlierReportIds.add(item.reportId);
  }
  return unblockedItems;
}
