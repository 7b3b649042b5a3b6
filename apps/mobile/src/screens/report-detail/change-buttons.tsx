import type { PhoneChange } from '@field-reporting/domain/follow-up/phone-change';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_ICONS } from '../../components/follow-up/entry-icons';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';

interface Props {
  changes: PhoneChange[];
  onPress: (change: PhoneChange) => void;
}

export function ChangeButtons({ changes, onPress }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (changes.length === 0) return null;
  return (
    <Row isWrapping>
      {changes.map((change) => (
        <Button
          key={change.type}
          icon={ENTRY_ICONS[change.type]}
          label={t(`followUpLabels.button.${change.type}`)}
          onPress={() => onPress(change)}
          style={{ flexGrow: 1 }}
        />
      ))}
    </Row>
  );
}
