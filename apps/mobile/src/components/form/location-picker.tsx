import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listLocations } from '../../database/reference-data';
import { useProjectQuery } from '../../state/use-project-query';
import { PickerButton } from '../../ui/input';
import { PageModal } from '../../ui/page-modal';
import { OptionList } from './option-list';

interface Props {
  locationId: string | null;
  onChange: (locationId: string) => void;
  isInvalid?: boolean;
}

export function LocationPicker({ locationId, onChange, isInvalid }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const locations = useProjectQuery(['locations'], listLocations) ?? [];
  const label = t('labels.field.location');

  function selectLocation(selectedId: string): void {
    onChange(selectedId);
    setIsOpen(false);
  }

  return (
    <>
      <PickerButton
        label={label}
        icon="map-marker-outline"
        valueText={locations.find(({ id }) => id === locationId)?.name ?? null}
        placeholder={t('forms.chooseLocation')}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      <PageModal title={label} closeLabel={t('common.cancel')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <OptionList
          options={locations.map(({ id, name, kind }) => ({
            id,
            label: name,
            detail: t(`labels.locationKind.${kind}`),
          }))}
          selectedIds={locationId ? [locationId] : []}
          onPress={selectLocation}
        />
      </PageModal>
    </>
  );
}
