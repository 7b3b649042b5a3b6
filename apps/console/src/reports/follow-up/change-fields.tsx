import { INJURY_CLASSES } from '@field-reporting/domain/follow-up/injuries';
import { EVENT_TYPES } from '@field-reporting/domain/reports/qhsse-event';
import { Box, Button, Group, NativeSelect, Radio, Select, Stack, Text, Textarea, TextInput } from '@mantine/core';
import { IconPlus, IconTrash } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorAlert } from '../../components/error-alert';
import { FieldRow } from '../../components/form/field-row';
import { IconButton } from '../../components/icon-button';
import { useToday } from '../../components/use-today';
import { useMemberOptions } from '../queries';
import { type ChangeForm, EMPTY_INJURY, type InjuryDraft } from './change-draft';
import classes from './follow-up.module.css';

const LongTextField = Textarea.withProps({ autosize: true, minRows: 3, maxRows: 12 });

function ActionFields({ form, dueDate }: { form: ChangeForm; dueDate: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const membersQuery = useMemberOptions();
  return (
    <>
      <LongTextField data-autofocus label={t('followUp.field.description')} {...form.getInputProps('description')} />
      <FieldRow hint={dueDate && dueDate < today ? t('change.dueDatePassed') : undefined}>
        <Select
          label={t('followUp.field.owner')}
          data={membersQuery.data}
          nothingFoundMessage={t(membersQuery.isPending ? 'common.loading' : 'common.noMatches')}
          {...form.getInputProps('ownerId')}
        />
        <TextInput type="date" label={t('followUp.field.dueDate')} {...form.getInputProps('dueDate')} />
      </FieldRow>
      <ErrorAlert error={membersQuery.error} />
    </>
  );
}

function InjuryFields({ form, injuries }: { form: ChangeForm; injuries: InjuryDraft[] }): ReactNode {
  const { t } = useTranslation();
  const classOptions = [
    { value: '', label: t('change.choose'), disabled: true },
    ...INJURY_CLASSES.map((value) => ({ value, label: t(`followUp.injuryClass.${value}`) })),
  ];
  return (
    <>
      <div>
        {injuries.map(({ injuryClass }, index) => {
          const personLabel = t('change.person', { position: index + 1 });
          return (
            <Group
              key={index}
              role="group"
              className={classes.dividedItem}
              aria-label={personLabel}
              align="flex-start"
              gap="xs"
              wrap="nowrap"
            >
              <Box flex={1}>
                <FieldRow hint={injuryClass && t(`change.injuryClassHints.${injuryClass}`)}>
                  <TextInput
                    data-autofocus
                    label={t('change.optionalName')}
                    {...form.getInputProps(`injuries.${index}.personName`)}
                  />
                  <NativeSelect
                    label={t('followUp.field.injuryClass')}
                    data={classOptions}
                    {...form.getInputProps(`injuries.${index}.injuryClass`)}
                  />
                </FieldRow>
              </Box>
              <Box mt={27}>
                <IconButton
                  icon={IconTrash}
                  label={t('change.remove')}
                  subject={personLabel}
                  onClick={() => form.removeListItem('injuries', index)}
                />
              </Box>
            </Group>
          );
        })}
        {injuries.length === 0 && (
          <Text size="sm" fw={600}>
            {t('change.nobodyInjuredHint')}
          </Text>
        )}
      </div>
      <Button
        variant="default"
        mr="auto"
        leftSection={<IconPlus size={18} />}
        onClick={() => form.setValues({ injuries: [...injuries, EMPTY_INJURY] })}
      >
        {t('change.addPerson')}
      </Button>
    </>
  );
}

export function ChangeFields({ form }: { form: ChangeForm }): ReactNode {
  const { t } = useTranslation();
  const draft = form.values;
  switch (draft.type) {
    case 'close':
    case 'reopen':
      return <LongTextField data-autofocus label={t('change.optionalNote')} {...form.getInputProps('note')} />;
    case 'complete_action':
      return <LongTextField data-autofocus label={t('change.completionNote')} {...form.getInputProps('note')} />;
    case 'return':
    case 'void':
    case 'reject_action':
    case 'cancel_action':
      return <LongTextField data-autofocus label={t('followUp.field.reason')} {...form.getInputProps('reason')} />;
    case 'set_root_cause':
      return (
        <LongTextField data-autofocus label={t('followUp.field.rootCause')} {...form.getInputProps('rootCause')} />
      );
    case 'assign_action':
    case 'edit_action':
      return <ActionFields form={form} dueDate={draft.dueDate} />;
    case 'classify_injuries':
      return <InjuryFields form={form} injuries={draft.injuries} />;
    case 'correct_event_type':
      return (
        <Radio.Group label={t('labels.field.type')} {...form.getInputProps('eventType')}>
          <Stack gap="sm" mt="xs">
            {EVENT_TYPES.map((type) => (
              <Radio key={type} value={type} label={t(`labels.eventType.${type}`)} />
            ))}
          </Stack>
        </Radio.Group>
      );
  }
}
