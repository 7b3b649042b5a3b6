import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Choice } from './choice-group';
import { Text } from './text';
import { CORNER_RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

interface Props<Value> {
  label: string;
  choices: Choice<NoInfer<Value>>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

/** Switches between views of one list. */
export function SegmentedControl<Value>({ label, choices, value, onChange }: Props<Value>): ReactElement {
  const { colors, tints } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: tints.textSecondary }]}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.surface, borderColor: colors.primary }]}
          >
            <Text variant="strong" color={isSelected ? 'primary' : 'textSecondary'}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: CORNER_RADIUS },
  segment: {
    flex: 1,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: CORNER_RADIUS,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
