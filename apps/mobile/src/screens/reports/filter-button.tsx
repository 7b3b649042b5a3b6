import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { PageModal } from '../../ui/page-modal';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, SPACING, useTheme } from '../../ui/theme';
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
      {isActive && <IconButton icon="close" label={t('reports.clearFilter', { label })} onPress={onClear} />}
      <PageModal title={label} closeLabel={t('common.done')} isOpen={isOpen} onClose={closePage}>
        {renderChoices(closePage)}
      </PageModal>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', flexGrow: 1, maxWidth: '100%', borderRadius: CORNER_RADIUS, borderWidth: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
  },
  buttonBesideClear: { paddingRight: 0 },
});
