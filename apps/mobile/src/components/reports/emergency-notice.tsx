import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters, useProject } from '../../state/contexts';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';

/** A warning on a serious event, with the project's emergency contact if it has one. */
export function EmergencyNotice({ title, advice }: { title: string; advice: string }): ReactElement {
  const { t } = useTranslation();
  const { emergencyContactName: name, emergencyContactPhone: phoneNumber } = useProject();
  const { dialPhoneNumber, logError } = useAdapters();
  return (
    <Banner
      tone="danger"
      icon="radio-handheld"
      title={title}
      message={name ? `${advice}\n${t('forms.event.emergencyContact', { name })}` : advice}
    >
      {phoneNumber ? (
        <Button
          tone="danger"
          icon="phone"
          label={t('forms.event.call', { phoneNumber })}
          onPress={() => void dialPhoneNumber(phoneNumber).catch(logError)}
          style={{ flexGrow: 1 }}
        />
      ) : null}
    </Banner>
  );
}
