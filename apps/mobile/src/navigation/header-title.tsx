import { CommonActions, type NavigationState, type PartialState, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useProject } from '../state/contexts';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** Twice the back button's width, which keeps the title centred. */
const HEADER_MARGINS = 128;

// A native header has a fixed height, so its text can neither wrap nor grow much.
const HEADER_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.1 };

/** The project's name, which opens the project picker, below the screen's title if it has one. */
export function HeaderTitle({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useProject();
  const { width } = useWindowDimensions();

  /** Closes the screens above the tabs first, so that a changed form asks to be saved before the project changes. */
  function openProjectPicker(): void {
    navigation.dispatch((state) =>
      CommonActions.reset({
        index: 1,
        routes: [...state.routes.slice(0, 1), { name: 'ProjectPicker' }],
      } as PartialState<NavigationState>),
    );
  }

  return (
    <Touchable
      label={`${t('projects.switch')}, ${name}`}
      onPress={openProjectPicker}
      style={{ alignItems: 'center', maxWidth: width - HEADER_MARGINS }}
    >
      {title ? (
        <Text role="heading" variant="strong" {...HEADER_TEXT_PROPS}>
          {title}
        </Text>
      ) : null}
      <Row gap="xs" style={{ maxWidth: '100%' }}>
        {!title && <Icon name="wind-turbine" color="primary" size={22} />}
        <Text variant={title ? 'caption' : 'strong'} color="primary" {...HEADER_TEXT_PROPS}>
          {name}
        </Text>
        <Icon name="chevron-down" color="primary" size={18} />
      </Row>
    </Touchable>
  );
}
