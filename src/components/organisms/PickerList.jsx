import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlatform } from '@context/PlatformContext';
import { useStyles, useTheme } from '@context/ThemeContext';
import { toggleItem } from '@domain/collections';
import { buildSearchText, createSearchMatcher } from '@domain/textSearch';

import { createStyles } from './Sheet.styles';
import { SheetHeader } from './SheetHeader';
import { Divider } from '../atoms/Divider';
import { ChoiceRow } from '../molecules/ChoiceRow';
import { EmptyState } from '../molecules/EmptyState';
import { SearchInput } from '../molecules/SearchInput';

function useMatchingOptions(options, query) {
  const isSearching = query !== '';
  const searchTexts = useMemo(
    () => (isSearching ? options.map(({ title, subtitle }) => buildSearchText([title, subtitle])) : null),
    [options, isSearching],
  );
  const matchesQuery = createSearchMatcher(query);

  return isSearching ? options.filter((_option, index) => matchesQuery(searchTexts[index])) : options;
}

/** The content of a PickerSheet. */
export function PickerList({ title, options, value, isMultiple = false, emptyState, footer, onChange, onClose }) {
  const { t } = useTranslation();
  const { isWideLayout } = useTheme();
  const { hardwareKeyboard } = usePlatform();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const [query, setQuery] = useState('');
  const matchingOptions = useMatchingOptions(options, query);
  const OptionList = isWideLayout ? FlatList : BottomSheetFlatList;
  const closeAction = isMultiple ? { label: t('actions.done'), variant: 'primary' } : { label: t('actions.cancel') };
  const noMatchesState = (
    <EmptyState icon={faMagnifyingGlass} title={t('noMatches.title')} message={t('noMatches.message')} />
  );

  function selectOption(id) {
    if (isMultiple) {
      onChange(toggleItem(value, id));
    } else {
      onClose();
      onChange(id);
    }
  }

  function selectOnlyMatch() {
    if (matchingOptions.length === 1) {
      selectOption(matchingOptions[0].id);
    }
  }

  function renderOption({ item: { id, ...rowProps } }) {
    const isChecked = isMultiple ? value.includes(id) : value === id;
    return <ChoiceRow isChecked={isChecked} isMultiple={isMultiple} onPress={() => selectOption(id)} {...rowProps} />;
  }

  return (
    <>
      <View style={[styles.content, isWideLayout && styles.wideContent]}>
        <SheetHeader title={title} action={{ ...closeAction, onPress: onClose }} />
        {options.length > 0 && (
          <SearchInput
            autoFocus={isWideLayout && Boolean(hardwareKeyboard)}
            value={query}
            onChange={setQuery}
            onSubmitEditing={selectOnlyMatch}
          />
        )}
      </View>
      <OptionList
        data={matchingOptions}
        renderItem={renderOption}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={options.length > 0 ? noMatchesState : emptyState}
        ListFooterComponent={footer ? <View style={[styles.content, styles.wideContent]}>{footer}</View> : null}
      />
    </>
  );
}
