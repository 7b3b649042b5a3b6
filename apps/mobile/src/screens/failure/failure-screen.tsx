import type { Locale } from '@field-reporting/domain/locale';
import type { ReactElement } from 'react';
import { common } from '../../i18n/translations/common';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { useTheme } from '../../ui/theme';

/** Shown when the database cannot be opened or a screen throws. It needs no provider, since those may be what failed. */
export function FailureScreen({ locale, onRetry }: { locale: Locale; onRetry: () => void }): ReactElement {
  const { colors } = useTheme();
  const texts = common[locale];
  return (
    <Column isFlexible style={{ justifyContent: 'center', backgroundColor: colors.background }}>
      <EmptyState icon="alert-circle-outline" title={texts.failureTitle} message={texts.failureAdvice}>
        <Button variant="filled" label={texts.retry} onPress={onRetry} />
      </EmptyState>
    </Column>
  );
}
