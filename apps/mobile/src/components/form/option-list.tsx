import { listSearchWords } from '@field-reporting/domain/reports/search-text';
import { normalizeText } from '@field-reporting/domain/text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Column, Divider } from '../../ui/layout';
import { renderKeyboardAwareScrollView } from '../../ui/render-keyboard-aware-scroll-view';
import { SearchInput } from '../../ui/search-input';
import { Text } from '../../ui/text';
import { PRIMARY_TOUCH_SIZE, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export interface Option {
  id: string;
  label: string;
  detail?: string;
}

interface Props {
  options: Option[];
  selectedIds: string[];
  /** Today's and recent choices, listed first and in this order. */
  suggestedIds?: string[];
  isMultiple?: boolean;
  onPress: (id: string) => void;
}

const MARKER_ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

/** A searchable list, for more choices than fit on a form. */
export function OptionList({
  options,
  selectedIds,
  suggestedIds = [],
  isMultiple = false,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [searchText, setSearchText] = useState('');
  const role = isMultiple ? 'checkbox' : 'radio';

  const searchWords = listSearchWords(searchText);
  const matches = options.filter(({ label, detail = '' }) =>
    searchWords.every((word) => normalizeText(`${label} ${detail}`).includes(word)),
  );
  const sections = [
    { title: t('forms.suggested'), data: suggestedIds.flatMap((id) => matches.filter((option) => option.id === id)) },
    { title: t('forms.all'), data: matches.filter((option) => !suggestedIds.includes(option.id)) },
  ].filter((section) => section.data.length > 0);

  function renderOption({ item }: { item: Option }): ReactElement {
    const isSelected = selectedIds.includes(item.id);
    return (
      <Touchable
        role={role}
        label={item.label}
        accessibilityHint={item.detail}
        aria-checked={isSelected}
        onPress={() => onPress(item.id)}
        style={styles.option}
      >
        <Icon
          name={MARKER_ICONS[role][isSelected ? 'selected' : 'unselected']}
          color={isSelected ? 'primary' : 'inputBorder'}
        />
        <Column isFlexible>
          <Text variant={isSelected ? 'strong' : 'body'}>{item.label}</Text>
          {item.detail ? (
            <Text variant="caption" color="textSecondary">
              {item.detail}
            </Text>
          ) : null}
        </Column>
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchInput label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <SectionList
        sections={sections}
        renderItem={renderOption}
        renderSectionHeader={({ section }) => (
          <Text
            role="heading"
            variant="captionStrong"
            color="textSecondary"
            style={[styles.sectionHeader, { backgroundColor: colors.background }]}
          >
            {section.title}
          </Text>
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('forms.noOptions')}
            message={t(options.length > 0 ? 'forms.changeSearch' : 'forms.optionsArriveBySync')}
          />
        }
        initialNumToRender={20}
        renderScrollComponent={renderKeyboardAwareScrollView}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  sectionHeader: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: PRIMARY_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
