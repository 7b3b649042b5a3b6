import { Checkbox, Divider, Fieldset, Group, Input, Paper, Stack, Text } from '@mantine/core';
import { type ReactNode, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch, SearchInput } from '../search-input';
import { getCheckboxProps } from '../selection';
import classes from './checkbox-picker.module.css';

interface PickerOption {
  id: string;
  label: string;
  /** Options of one group share a heading that selects all of them. */
  group?: string;
}

export interface CheckboxPickerProps {
  label: string;
  hint?: string;
  options: PickerOption[];
  /** Shown when there is nothing to choose from. */
  emptyText: string;
  value?: string[];
  error?: ReactNode;
  onChange: (ids: string[]) => void;
}

/** Fits as many columns as the longest label allows: many for turbines, few for people. */
function buildGridColumns(options: PickerOption[]): string {
  const labelLength = Math.max(...options.map((option) => option.label.length));
  return `repeat(auto-fill, minmax(min(${labelLength}ch + 2.75rem, 12rem), 1fr))`;
}

/** Chooses many of a long list. "Select all" applies to the options that match the search. */
export function CheckboxPicker({
  label,
  hint,
  options,
  emptyText,
  value = [],
  error,
  onChange,
}: CheckboxPickerProps): ReactNode {
  const { t } = useTranslation();
  const errorId = useId();
  const [search, setSearch] = useState('');
  const matches = options.filter((option) => matchesSearch([option.label, option.group], search));
  const groups = [...new Set(matches.map((option) => option.group))].map((name) => ({
    name,
    options: matches.filter((option) => option.group === name),
  }));

  return (
    <Fieldset variant="unstyled" legend={label} classNames={{ legend: classes.legend }}>
      <Paper radius={8}>
        <Group p="xs" pl="sm" gap="sm">
          <Checkbox
            label={t('common.selectAll')}
            aria-invalid={Boolean(error)}
            aria-errormessage={error ? errorId : undefined}
            {...getCheckboxProps(matches, value, onChange)}
          />
          <Text size="sm" c="dimmed" mr="auto" role="status">
            {t('common.selectedCount', { selected: value.length, total: options.length })}
          </Text>
          <SearchInput size="xs" value={search} onChange={setSearch} />
        </Group>
        <Divider />
        <Stack className={classes.list} gap="md" p="sm">
          {groups.map((group) => (
            <Stack key={group.name ?? ''} gap="xs">
              {group.name && (
                <Checkbox
                  fw={600}
                  label={`${group.name} (${group.options.length})`}
                  {...getCheckboxProps(group.options, value, onChange)}
                />
              )}
              <div className={classes.options} style={{ gridTemplateColumns: buildGridColumns(group.options) }}>
                {group.options.map((option) => (
                  <Checkbox key={option.id} label={option.label} {...getCheckboxProps([option], value, onChange)} />
                ))}
              </div>
            </Stack>
          ))}
          {matches.length === 0 && (
            <Text size="sm" c="dimmed">
              {options.length === 0 ? emptyText : t('common.noMatches')}
            </Text>
          )}
        </Stack>
      </Paper>
      {error && (
        <Input.Error id={errorId} role="alert" mt={6}>
          {error}
        </Input.Error>
      )}
      {hint && <Input.Description mt={6}>{hint}</Input.Description>}
    </Fieldset>
  );
}
