import { WIND_UNITS } from '@field-reporting/domain/weather/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '../../components/sign-out-button';
import type { Preferences } from '../../database/device-database';
import { useAdapters, useServices } from '../../state/contexts';
import { useActionRunner } from '../../state/use-action-runner';
import { useObservable } from '../../state/use-observable';
import { type Choice, ChoiceGroup } from '../../ui/choice-group';
import { Field } from '../../ui/field';
import { ScrollScreen } from '../../ui/layout';
import { Text } from '../../ui/text';
import { AccountCard } from './account-card';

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
  const { appVersion } = useAdapters();
  return (
    <ScrollScreen>
      <Text role="heading" variant="screen">
        {t('common.tabs.Settings')}
      </Text>
      <AccountCard />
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
