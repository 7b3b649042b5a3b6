import { listSearchWords } from '@field-reporting/domain/reports/search-text';
import { normalizeText } from '@field-reporting/domain/text';
import { type MantineSize, TextInput } from '@mantine/core';
import { IconSearch } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Whether every word of `search` is somewhere in `texts`, whatever its case or accents. */
export function matchesSearch(texts: (string | null | undefined)[], search: string): boolean {
  const searchedText = normalizeText(texts.join(' '));
  return listSearchWords(search).every((word) => searchedText.includes(word));
}

interface SearchInputProps {
  size?: MantineSize;
  value: string;
  onChange: (value: string) => void;
}

export function SearchInput({ size, value, onChange }: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextInput
      type="search"
      size={size}
      aria-label={t('common.search')}
      placeholder={t('common.search')}
      leftSection={<IconSearch size={16} />}
      value={value}
      onChange={(event) => onChange(event.currentTarget.value)}
      // Inside a form, Enter would submit it.
      onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
    />
  );
}
