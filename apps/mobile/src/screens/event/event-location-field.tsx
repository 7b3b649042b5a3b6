import { formatPosition, type Position } from '@field-reporting/domain/reports/qhsse-event';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LocationPicker } from '../../components/form/location-picker';
import { type PositionFailure, readPosition } from '../../services/reports/read-position';
import { useAdapters } from '../../state/contexts';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import type { EventFieldProps } from './event-field-props';

function PositionCard({ position, onRemove }: { position: Position; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isPadded={false}>
      <Row style={styles.position}>
        <Icon name="crosshairs-gps" color="success" />
        <Column isFlexible>
          <Text variant="caption" color="textSecondary">
            {t('labels.field.gps')}
          </Text>
          <Text>{formatPosition(position)}</Text>
        </Column>
        <IconButton icon="close" label={t('forms.event.removeGps')} onPress={onRemove} />
      </Row>
    </Card>
  );
}

function PositionFailureBanner({ failure }: { failure: PositionFailure }): ReactElement {
  const { t } = useTranslation();
  const { logError, openSystemSettings } = useAdapters();
  const isDenied = failure === 'denied';
  return (
    <Banner
      tone="warning"
      icon="crosshairs-off"
      title={t(isDenied ? 'forms.event.gpsDenied' : 'forms.event.gpsUnavailable')}
      message={t(isDenied ? 'forms.event.gpsDeniedAdvice' : 'forms.event.gpsUnavailableAdvice')}
    >
      {isDenied && (
        <Button label={t('common.openSettings')} onPress={() => void openSystemSettings().catch(logError)} />
      )}
    </Banner>
  );
}

/** A project location, a GPS position, or both. The position is read only when the user asks for it. */
export function EventLocationField({ controller }: EventFieldProps): ReactElement {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const { control } = controller.form;
  const {
    field: { ref, value: locationId, onChange: setLocationId },
    fieldState,
  } = useController({ control, name: 'content.locationId' });
  const {
    field: { value: position, onChange: setPosition },
  } = useController({ control, name: 'content.gps', rules: { deps: 'content.locationId' } });
  const [isReading, setIsReading] = useState(false);
  const [failure, setFailure] = useState<PositionFailure | null>(null);

  async function requestPosition(): Promise<void> {
    setFailure(null);
    setIsReading(true);
    const result = await readPosition(adapters);
    setIsReading(false);
    if (typeof result === 'string') setFailure(result);
    else setPosition(result);
  }

  function selectLocation(selectedId: string): void {
    setFailure(null);
    setLocationId(selectedId);
  }

  return (
    <Field ref={ref} label={t('labels.field.location')} error={fieldState.error?.message}>
      <Row isWrapping style={styles.buttons}>
        <LocationPicker
          locationId={locationId}
          onChange={selectLocation}
          isInvalid={fieldState.invalid}
          savedLabels={controller.savedLabels}
        />
        {!position && (
          <Button
            icon="crosshairs-gps"
            label={t('forms.event.useGps')}
            isBusy={isReading}
            onPress={() => void requestPosition()}
            style={{ flexGrow: 1 }}
          />
        )}
      </Row>
      {position && <PositionCard position={position} onRemove={() => setPosition(null)} />}
      {failure && <PositionFailureBanner failure={failure} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
  position: { padding: SPACING.xs, paddingLeft: SPACING.md },
});
