import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { type CrewHoursOffer, findCrewHoursOffer } from '../../services/reports/daily-reports';
import { useProject, useSession } from '../../state/contexts';
import { useProjectQuery } from '../../state/use-project-query';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { TOUCH_SIZE } from '../../ui/theme';
import type { DailyHseFieldProps } from './daily-hse-field-props';

function Figure({ label, value }: { label: string; value: number }): ReactElement {
  const locale = useLocale();
  return (
    <Column accessible style={{ flexGrow: 1 }}>
      <Text variant="screen">{value.toLocaleString(locale, { useGrouping: false })}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

/**
 * Offers the headcount and hours of the day's work logs. Hours cover those logs whether they are taken from the offer
 * or typed, unless the user says otherwise, so that the next supervisor is not offered them again.
 */
export function CrewHoursOfferCard({ controller: { form, reportId } }: DailyHseFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const session = useSession();
  const project = useProject();
  const [date, headcount, hoursWorked, coveredIds] = useWatch({
    control: form.control,
    name: ['content.date', 'content.headcount', 'content.hoursWorked', 'content.workLogIds'],
  });
  const [hasDeclinedCoverage, setHasDeclinedCoverage] = useState(false);
  const offer = useProjectQuery(['crew-hours-offer', reportId, date], () =>
    findCrewHoursOffer(session, project, { reportId, date }),
  );

  function setCoverage(isCovered: boolean): void {
    if (offer) form.setValue('content.workLogIds', isCovered ? offer.workLogIds : []);
  }

  function chooseCoverage(isCovered: boolean): void {
    setHasDeclinedCoverage(!isCovered);
    setCoverage(isCovered);
  }

  function applyOffer(figures: CrewHoursOffer): void {
    form.setValue('content.headcount', figures.headcount, { shouldValidate: true });
    form.setValue('content.hoursWorked', figures.hoursWorked, { shouldValidate: true });
    chooseCoverage(true);
  }

  const previousHoursRef = useRef(hoursWorked);
  const handleHoursChange = useEffectEvent(() => {
    if (hoursWorked !== previousHoursRef.current && !hasDeclinedCoverage) setCoverage(Boolean(hoursWorked));
    previousHoursRef.current = hoursWorked;
  });
  useEffect(() => handleHoursChange(), [hoursWorked]);
  if (!offer) return null;

  return (
    <Card gap="md">
      <Column>
        <Text variant="strong">{t('forms.daily.offerTitle')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('forms.daily.offerNote')}
        </Text>
      </Column>
      <Row isWrapping gap="lg">
        <Figure label={t('forms.daily.people')} value={offer.headcount} />
        <Figure label={t('forms.daily.hours')} value={offer.hoursWorked} />
        <Figure label={t('forms.daily.workLogs')} value={offer.workLogIds.length} />
      </Row>
      {headcount !== offer.headcount || hoursWorked !== offer.hoursWorked ? (
        <Button icon="arrow-down" label={t('forms.daily.useOffer')} onPress={() => applyOffer(offer)} />
      ) : (
        <Row aria-live="polite" style={{ minHeight: TOUCH_SIZE }}>
          <Icon name="check-circle" color="success" />
          <Text variant="strong" color="success">
            {t('forms.daily.offerUsed')}
          </Text>
        </Row>
      )}
      <SwitchRow
        label={t('forms.daily.coversLogs')}
        isOn={offer.workLogIds.every((id) => coveredIds?.includes(id))}
        onChange={chooseCoverage}
      />
    </Card>
  );
}
