import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectedAtom } from '../state/atoms';
import { useProject, useServices, useSession } from '../state/contexts';
import { useObservable } from '../state/use-observable';
import type { ChipAppearance } from '../ui/chip';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { SPACING, useTheme } from '../ui/theme';
import { Touchable } from '../ui/touchable';

const MAX_CLOCK_OFFSET_MINUTES = 5;

/** The lines do not scroll, so at the largest text sizes they would leave no room for the tab below them. */
const MAX_TEXT_SCALE = 1.3;

function StatusLine({
  icon,
  tone,
  text,
  children,
}: ChipAppearance & { text: string; children?: ReactNode }): ReactElement {
  const { tints } = useTheme();
  return (
    <Row aria-live="polite" style={{ backgroundColor: tints[tone], paddingHorizontal: SPACING.lg }}>
      <Icon name={icon} color={tone} size={18} />
      <Text
        variant="captionStrong"
        color={tone}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={{ flex: 1, paddingVertical: SPACING.sm }}
      >
        {text}
      </Text>
      {children}
    </Row>
  );
}

/** The conditions that affect sending, one line each, above every tab. */
export function StatusLines(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isMember } = useProject();
  const isConnected = useAtomValue(isConnectedAtom);
  const needsSignIn = useObservable(useSession().needsSignIn);
  const clockOffsetMinutes = useObservable(useServices().clockOffsetMinutes);
  return (
    <>
      {!isConnected && <StatusLine tone="textSecondary" icon="cloud-off-outline" text={t('common.offline')} />}
      {needsSignIn && (
        <StatusLine tone="warning" icon="account-lock-outline" text={t('signIn.sessionEnded')}>
          <Touchable label={t('signIn.title')} onPress={() => navigation.navigate('SignIn')}>
            <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {t('signIn.title')}
            </Text>
          </Touchable>
        </StatusLine>
      )}
      {!isMember && <StatusLine tone="warning" icon="lock-outline" text={t('projects.accessLostAdvice')} />}
      {Math.abs(clockOffsetMinutes) > MAX_CLOCK_OFFSET_MINUTES && (
        <StatusLine tone="warning" icon="clock-alert-outline" text={t('common.clockWrong')} />
      )}
    </>
  );
}
