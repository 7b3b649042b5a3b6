import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { CORNER_RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Props<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isInvalid?: boolean;
}

/** Up to five choices as buttons, which wrap onto as many lines as their text needs. */
export function ChoiceGroup<Value>({ label, choices, value, onChange, isInvalid = false }: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.primary, borderColor: colors.primary };
  const unselectedStyle = {
    backgroundColor: colors.surface,
    borderColor: isInvalid ? colors.danger : colors.inputBorder,
  };
  return (
    <Row isWrapping role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[
              styles.choice,
              choices.length === 4 && styles.halfWidth,
              isSelected ? selectedStyle : unselectedStyle,
            ]}
          >
            {choice.icon && <Icon name={choice.icon} color={isSelected ? 'onPrimary' : 'primary'} size={22} />}
            <Text variant="strong" color={isSelected ? 'onPrimary' : 'text'}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  halfWidth: { minWidth: '45%' },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    maxWidth: '100%',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
  },
});
