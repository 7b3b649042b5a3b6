import type { Location } from '@field-reporting/domain/projects';
import type { Labels } from '@field-reporting/domain/reports/references';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listLocations } from '../../database/synced/reference-data';
import { useProjectQuery } from '../../state/use-project-query';
import { PickerButton } from '../../ui/input';
import { PageModal } from '../../ui/page-modal';
import { OptionList } from './option-list';
import { useSuggestions } from './use-suggestions';

interface LocationListProps {
  locations: Location[];
  locationId: string | null;
  onSelect: (locationId: string) => void;
}

export function LocationList({ locations, locationId, onSelect }: LocationListProps): ReactElement | null {
  const { t } = useTranslation();
  const suggestions = useSuggestions();
  // Rows must not move under the user's finger when the suggestions arrive.
  if (!suggestions) return null;
  return (
    <OptionList
      options={locations.map(({ id, name, kind }) => ({ id, label: name, detail: t(`labels.locationKind.${kind}`) }))}
      selectedIds={locationId ? [locationId] : []}
      suggestedIds={suggestions.locationIds}
      onPress={onSelect}
    />
  );
}

interface Props {
  locationId: string | null;
  onChange: (locationId: string) => void;
  isInvalid?: boolean;
  /** Names the chosen location when it has left the phone. */
  savedLabels?: Labels;
}

export function LocationPicker({ locationId, onChange, isInvalid, savedLabels = {} }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const locations = useProjectQuery(['locations'], listLocations);
  const label = t('labels.field.location');

  function getLocationName(id: string): string {
    const name = locations?.find((location) => location.id === id)?.name ?? savedLabels[id];
    return name ?? (locations ? t('forms.removedLocation') : '');
  }

  function selectLocation(selectedId: string): void {
    onChange(selectedId);
    setIsOpen(false);
  }

  return (
    <>
      <PickerButton
        label={label}
        icon="map-marker-outline"
        valueText={locationId && getLocationName(locationId)}
        placeholder={t('forms.chooseLocation')}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      <PageModal title={label} closeLabel={t('common.cancel')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <LocationList locations={locations ?? []} locationId={locationId} onSelect={selectLocation} />
      </PageModal>
    </>
  );
}
