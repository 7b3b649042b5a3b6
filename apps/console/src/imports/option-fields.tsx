import {
  DATE_ORDERS,
  type ImportOptionName,
  type ImportOptions,
  TEXT_ENCODINGS,
  UNIT_SYSTEMS,
} from '@field-reporting/domain/imports';
import { Group, Radio } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const OPTION_FIELDS = [
  // The encoding is asked for only after UTF-8 has failed.
  { name: 'encoding', choices: TEXT_ENCODINGS.filter((encoding) => encoding !== 'utf-8') },
  { name: 'unitSystem', choices: UNIT_SYSTEMS },
  { name: 'dateOrder', choices: DATE_ORDERS },
] as const;

interface OptionFieldsProps {
  options: ImportOptions;
  missingOptions: ImportOptionName[];
  onChange: (options: ImportOptions) => void;
}

/** Asks only what the file leaves open, and preselects nothing. An answered question stays, so it can be corrected. */
export function OptionFields({ options, missingOptions, onChange }: OptionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const visibleFields = OPTION_FIELDS.filter(({ name }) => name in options || missingOptions.includes(name));
  return visibleFields.map(({ name, choices }) => (
    <Radio.Group
      key={name}
      label={t(`imports.option.${name}`)}
      description={t(`imports.optionHint.${name}`)}
      inputWrapperOrder={['label', 'description', 'input']}
      value={options[name] ?? null}
      onChange={(choice) => onChange({ ...options, [name]: choice })}
    >
      <Group mt="xs">
        {choices.map((choice) => (
          <Radio key={choice} value={choice} label={t(`imports.choice.${choice}`)} />
        ))}
      </Group>
    </Radio.Group>
  ));
}
