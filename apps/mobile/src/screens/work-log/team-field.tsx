import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type Option, OptionList } from '../../components/form/option-list';
import { useSuggestions } from '../../components/form/use-suggestions';
import { findPreviousWorkLog } from '../../database/form-suggestions';
import { listMembers } from '../../database/synced/reference-data';
import { useSession } from '../../state/contexts';
import { useProjectQuery } from '../../state/use-project-query';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { PickerButton } from '../../ui/input';
import { PageModal } from '../../ui/page-modal';
import type { WorkLogFieldProps } from './work-log-field-props';

const MAX_LISTED_NAME_COUNT = 4;

function isSameTeam(firstIds: string[], secondIds: string[]): boolean {
  return firstIds.length === secondIds.length && firstIds.every((id) => secondIds.includes(id));
}

export function TeamField({ controller }: WorkLogFieldProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: controller.form.control, name: 'content.memberIds' });
  const members = useProjectQuery(['members'], listMembers);
  const previousLog = useProjectQuery(['previous-work-log'], (_database, projectId) =>
    findPreviousWorkLog(session, projectId),
  );
  const suggestions = useSuggestions();

  const label = t('labels.field.team');
  const teamIds = value ?? [];
  const isMember = (id: string): boolean => members?.some((member) => member.id === id) ?? false;
  const previousTeamIds = previousLog?.memberIds?.filter(isMember) ?? [];

  /** Someone who left the project after being chosen stays listed, so that they can be taken off the team. */
  function listOptions(): Option[] {
    if (!members) return [];
    const formerMemberIds = teamIds.filter((id) => !isMember(id));
    return [
      ...members.map(({ id, displayName, role }) => ({ id, label: displayName, detail: t(`labels.role.${role}`) })),
      ...formerMemberIds.map((id) => ({ id, label: controller.savedLabels[id] ?? t('forms.workLog.formerMember') })),
    ];
  }

  function toggleMember(memberId: string): void {
    onChange(teamIds.includes(memberId) ? teamIds.filter((id) => id !== memberId) : [...teamIds, memberId]);
  }

  const options = listOptions();
  const teamNames = options.filter(({ id }) => teamIds.includes(id)).map((option) => option.label);
  const listedNames = teamNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const unlistedCount = teamNames.length - MAX_LISTED_NAME_COUNT;
  const teamText = unlistedCount > 0 ? `${listedNames} ${t('common.andMore', { count: unlistedCount })}` : listedNames;
  return (
    <Field ref={ref} label={label} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        icon="account-multiple-outline"
        valueText={teamIds.length > 0 ? teamText : null}
        placeholder={t('forms.workLog.chooseTeam')}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {previousTeamIds.length > 0 && !isSameTeam(previousTeamIds, teamIds) && (
        <Button
          variant="plain"
          icon="history"
          label={t('forms.workLog.previousTeam')}
          onPress={() => onChange(previousTeamIds)}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
      <PageModal
        title={label}
        closeLabel={t('forms.workLog.teamDone', { total: teamIds.length })}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <OptionList
          isMultiple
          options={options}
          selectedIds={teamIds}
          suggestedIds={suggestions?.memberIds}
          onPress={toggleMember}
        />
      </PageModal>
    </Field>
  );
}
