import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Rendered above the buttons, so that it is visible at any scroll position. */
export function AutosaveWarning(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row aria-live="polite" style={{ width: '100%' }}>
      <Icon name="content-save-alert-outline" color="danger" />
      <Text role="alert" variant="captionStrong" color="danger">
        {t('forms.autosaveFailed')}
      </Text>
    </Row>
  );
}
