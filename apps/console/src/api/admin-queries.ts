import type { Account } from '@field-reporting/domain/admin/accounts';
import type { Checklist } from '@field-reporting/domain/admin/inspections';
import type { AdminLocation } from '@field-reporting/domain/admin/projects';
import type { DateRange } from '@field-reporting/domain/admin/records';
import type { Role } from '@field-reporting/domain/permissions';
import { sortByName } from '@field-reporting/domain/text';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchItems, sendRequest } from './client';

export type Member = Account & { role: Role };

function useSortedItems<Item>(path: string, getName: (item: Item) => string): UseQueryResult<Item[]> {
  return useQuery({ queryKey: [path], queryFn: async () => sortByName(await fetchItems<Item>(path), getName) });
}

export function useAccounts(): UseQueryResult<Account[]> {
  return useSortedItems<Account>('/admin/accounts', (account) => account.displayName);
}

export function useLocations(projectId: string): UseQueryResult<AdminLocation[]> {
  return useSortedItems<AdminLocation>(`/admin/projects/${projectId}/locations`, (location) => location.name);
}

export function useChecklists(projectId: string): UseQueryResult<Checklist[]> {
  return useSortedItems<Checklist>(`/admin/projects/${projectId}/checklists`, (checklist) => checklist.name);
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
