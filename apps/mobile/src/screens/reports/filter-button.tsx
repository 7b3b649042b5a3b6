import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { PageModal } from '../../ui/page-modal';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, SPACING, TOUCH_SIZE, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface Props {
  label: string;
  /** Undefined while the filter is off. */
  valueText: string | undefined;
  onClear: () => void;
  renderChoices: (closePage: () => void) => ReactNode;
}

/** Opens a page of choices. While one applies, the button shows it, with a cross that clears it. */
export function FilterButton({ label, valueText, onClear, renderChoices }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const isActive = valueText !== undefined;
  const closePage = (): void => setIsOpen(false);
  const frameColors = isActive
    ? { backgroundColor: tints.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.divider };

  return (
    <View style={[styles.frame, frameColors]}>
      <Touchable
        label={label}
        aria-valuetext={valueText}
        onPress={() => setIsOpen(true)}
        style={[styles.button, isActive && styles.buttonBesideClear]}
      >
        <Text variant="captionStrong" color={isActive ? 'primary' : 'text'}>
          {valueText ?? label}
        </Text>
        {!isActive && <Icon name="chevron-down" size={20} />}
      </Touchable>
      {isActive && (
        <View style={styles.clearButton}>
          <IconButton icon="close" label={t('reports.clearFilter', { label })} onPress={onClear} />
        </View>
      )}
      <PageModal title={label} closeLabel={t('common.done')} isOpen={isOpen} onClose={closePage}>
        {renderChoices(closePage)}
      </PageModal>
    </View>
  );
}

const styles = StyleSheet.create({
  // Not a row: Yoga gives a row with a growing child all the available width, which puts each filter on its own line.
  frame: { flexGrow: 1, maxWidth: '100%', borderRadius: CORNER_RADIUS, borderWidth: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
  },
  buttonBesideClear: { paddingRight: TOUCH_SIZE },
  clearButton: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
