import { Button, Group, Input, Stack, Text, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { randomId } from '@mantine/hooks';
import { IconArrowDown, IconArrowUp, IconPlus, IconX } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/icon-button';

export interface InspectionValues {
  title: string;
  date: string;
  assigneeIds: string[];
  /** A new point has no id yet, so `key` identifies its row. */
  points: { key: string; id: string | null; label: string }[];
}

export function PointsField({ form }: { form: UseFormReturnType<InspectionValues> }): ReactNode {
  const { t } = useTranslation();
  const { points } = form.values;
  return (
    <Input.Wrapper
      role="group"
      aria-label={t('checklists.points')}
      label={t('checklists.points')}
      labelElement="div"
      description={t('inspections.pointsHint')}
      error={form.errors.points}
    >
      <Stack gap={6} mb={6}>
        {points.map((point, index) => {
          const subject = t('inspections.point', { number: index + 1 });
          return (
            <Group key={point.key} gap={2} wrap="nowrap" align="flex-start">
              <TextInput
                flex={1}
                mr={6}
                aria-label={subject}
                autoFocus={point.id === null}
                leftSection={
                  <Text size="xs" c="dimmed">
                    {index + 1}
                  </Text>
                }
                {...form.getInputProps(`points.${index}.label`)}
              />
              <IconButton
                icon={IconArrowUp}
                label={t('inspections.moveUp')}
                subject={subject}
                disabled={index === 0}
                onClick={() => form.reorderListItem('points', { from: index, to: index - 1 })}
              />
              <IconButton
                icon={IconArrowDown}
                label={t('inspections.moveDown')}
                subject={subject}
                disabled={index === points.length - 1}
                onClick={() => form.reorderListItem('points', { from: index, to: index + 1 })}
              />
              <IconButton
                icon={IconX}
                label={t('inspections.removePoint')}
                subject={subject}
                onClick={() => form.removeListItem('points', index)}
              />
            </Group>
          );
        })}
        <Button
          variant="default"
          mr="auto"
          leftSection={<IconPlus size={18} />}
          onClick={() => form.insertListItem('points', { key: randomId(), id: null, label: '' })}
        >
          {t('inspections.addPoint')}
        </Button>
      </Stack>
    </Input.Wrapper>
  );
}
