import type { Account } from '@field-reporting/domain/admin/accounts';
import type { Checklist } from '@field-reporting/domain/admin/inspections';
import type { AdminLocation } from '@field-reporting/domain/admin/projects';
import type { DateRange } from '@field-reporting/domain/admin/records';
import type { Role } from '@field-reporting/domain/permissions';
import { compareNames } from '@field-reporting/domain/text';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchItems, sendRequest } from './client';
import { sortByName } from './projects';

export type Member = Account & { role: Role };

function sortAccounts(accounts: Account[]): Account[] {
  return accounts.toSorted((first, second) => compareNames(first.displayName, second.displayName));
}

function useSortedItems<Item>(path: string, sortItems: (items: Item[]) => Item[]): UseQueryResult<Item[]> {
  return useQuery({ queryKey: [path], queryFn: () => fetchItems<Item>(path), select: sortItems });
}

export function useAccounts(): UseQueryResult<Account[]> {
  return useSortedItems('/admin/accounts', sortAccounts);
}

export function useLocations(projectId: string): UseQueryResult<AdminLocation[]> {
  return useSortedItems<AdminLocation>(`/admin/projects/${projectId}/locations`, sortByName);
}

export function useChecklists(projectId: string): UseQueryResult<Checklist[]> {
  return useSortedItems<Checklist>(`/admin/projects/${projectId}/checklists`, sortByName);
}

/** The previous range's items stay on screen while the next load, so the date field keeps its focus. */
export function useItemsInRange<Item>(path: string, range: DateRange): UseQueryResult<Item[]> {
  return useQuery({
    queryKey: [path, range],
    queryFn: () => fetchItems<Item>(`${path}?from=${range.from}&to=${range.to}`),
    placeholderData: keepPreviousData,
  });
}

/** Updates the record `id` of the list at `listPath`, or creates one if there is no `id`. */
export function saveRecord(listPath: string, id: string | undefined, body: unknown): Promise<void> {
  return id ? sendRequest('PUT', `${listPath}/${id}`, body) : sendRequest('POST', listPath, body);
}

export function listMembers(accounts: Account[], projectId: string): Member[] {
  return accounts.flatMap((account) =>
    account.memberships
      .filter((membership) => membership.projectId === projectId)
      .map(({ role }) => ({ ...account, role })),
  );
}
