import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDayFormatter } from '../../components/dates/use-day-formatter';
import { OptionList } from '../../components/form/option-list';
import { type InspectionHeader, listInspectedLocations } from '../../database/synced/inspection-headers';
import { listPointsAtLocation } from '../../services/inspections/ncr-points';
import { useSession } from '../../state/contexts';
import { useToday } from '../../state/use-now';
import { useProjectQuery } from '../../state/use-project-query';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

type PointLocation = Pick<InspectionHeader, 'locationId' | 'locationName'>;

function LocationOptions({ onSelect }: { onSelect: (location: PointLocation) => void }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const locations = useProjectQuery(['inspected-locations', today], (database, projectId) =>
    listInspectedLocations(database, projectId, today),
  );
  if (!locations) return null;

  function selectLocation(selectedId: string): void {
    const location = locations?.find(({ locationId }) => locationId === selectedId);
    if (location) onSelect(location);
  }

  return (
    <OptionList
      options={locations.map(({ locationId, locationName, inspectionCount }) => ({
        id: locationId,
        label: locationName,
        detail: t('inspections.ncr.inspectionCount', { count: inspectionCount }),
      }))}
      selectedIds={[]}
      suggestedIds={locations.filter(({ todayCount }) => todayCount > 0).map(({ locationId }) => locationId)}
      onPress={selectLocation}
    />
  );
}

interface PointOptionsProps {
  locationId: string;
  selectedId: string | null;
  onSelect: (pointId: string) => void;
}

function PointOptions({ locationId, selectedId, onSelect }: PointOptionsProps): ReactElement | null {
  const { t } = useTranslation();
  const session = useSession();
  const today = useToday();
  const formatDay = useDayFormatter();
  const points = useProjectQuery(['location-points', locationId], (_database, projectId) =>
    listPointsAtLocation(session, projectId, locationId),
  );
  if (!points) return null;
  return (
    <OptionList
      options={points.map(({ id, label, result, inspection }) => ({
        id,
        label,
        detail: [t(`labels.pointResult.${result}`), inspection.title, formatDay(inspection.date)].join(' · '),
      }))}
      selectedIds={selectedId ? [selectedId] : []}
      suggestedIds={points.filter((point) => point.isNcrMissing || point.inspection.date === today).map(({ id }) => id)}
      onPress={onSelect}
    />
  );
}

type Props = Omit<PointOptionsProps, 'locationId'> & { initialLocation: PointLocation | null };

/** Asks for a location, then for one of the points inspected there. */
export function PointPicker({ initialLocation, ...optionProps }: Props): ReactElement {
  const { t } = useTranslation();
  const [location, setLocation] = useState(initialLocation);
  return (
    <>
      <Row style={styles.location}>
        <Icon name="map-marker-outline" color="primary" />
        <Text variant="strong" style={styles.locationName}>
          {location?.locationName ?? t('forms.chooseLocation')}
        </Text>
        {location && (
          <Button variant="plain" label={t('inspections.ncr.changeLocation')} onPress={() => setLocation(null)} />
        )}
      </Row>
      {location ? (
        <PointOptions locationId={location.locationId} {...optionProps} />
      ) : (
        <LocationOptions onSelect={setLocation} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  location: { flexWrap: 'wrap', paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingBottom: SPACING.sm },
  locationName: { flexGrow: 1 },
});
