import { WIND_UNITS } from '@field-reporting/domain/weather/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '../../components/sign-out-button';
import type { Preferences } from '../../database/device-database';
import { useAdapters, useProject, useServices, useSession } from '../../state/contexts';
import { useActionRunner } from '../../state/use-action-runner';
import { useObservable } from '../../state/use-observable';
import { type Choice, ChoiceGroup } from '../../ui/choice-group';
import { Field } from '../../ui/field';
import { IconBadge } from '../../ui/icon-badge';
import { Card, Column, Row, ScrollScreen } from '../../ui/layout';
import { Text } from '../../ui/text';

interface PreferenceProps<Name extends keyof Preferences> {
  name: Name;
  label: string;
  choices: Choice<Preferences[Name]>[];
}

function PreferenceField<Name extends keyof Preferences>({
  name,
  label,
  choices,
}: PreferenceProps<Name>): ReactElement {
  const services = useServices();
  const runAction = useActionRunner();
  const preferences = useObservable(services.preferences);
  return (
    <Field label={label}>
      <ChoiceGroup
        label={label}
        choices={choices}
        value={preferences[name]}
        onChange={(value) => runAction(() => services.updatePreferences({ [name]: value }))}
      />
    </Field>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const project = useProject();
  const { appVersion } = useAdapters();
  return (
    <ScrollScreen>
      <Text role="heading" variant="screen">
        {t('common.tabs.Settings')}
      </Text>
      <Card>
        <Row gap="lg">
          <IconBadge icon="account-hard-hat" size={56} />
          <Column isFlexible>
            <Text variant="section">{user.displayName}</Text>
            <Text variant="caption" color="textSecondary">
              {user.email}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
            >{`${t(`labels.role.${project.role}`)} · ${project.name}`}</Text>
          </Column>
        </Row>
      </Card>
      <PreferenceField
        name="locale"
        label={t('settings.language')}
        choices={[
          { value: null, label: t('settings.deviceLanguage') },
          { value: 'en', label: 'English' },
          { value: 'es', label: 'Español' },
        ]}
      />
      <PreferenceField
        name="theme"
        label={t('settings.theme')}
        choices={(['system', 'light', 'dark'] as const).map((value) => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
      />
      <PreferenceField
        name="windUnit"
        label={t('settings.windUnit')}
        choices={WIND_UNITS.map((value) => ({ value, label: t(`settings.windUnits.${value}`) }))}
      />
      <SignOutButton />
      <Text
        variant="caption"
        color="textSecondary"
        style={{ textAlign: 'center' }}
      >{`${t('common.appName')} ${appVersion}`}</Text>
    </ScrollScreen>
  );
}
