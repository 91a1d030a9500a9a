import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { useStyles } from '@context/ThemeContext';

import { createStyles } from './CardList.styles';
import { AppRefreshControl } from '../atoms/AppRefreshControl';
import { SectionHeader } from '../molecules/SectionHeader';

function buildCells(sections) {
  return sections
    .filter((section) => section.items.length > 0)
    .flatMap((section) => {
      const rowCells = section.items.map((item, index) => ({ type: 'row', section, item, index }));
      return section.title ? [{ type: 'header', section }].concat(rowCells) : rowCells;
    });
}

function getCellKey({ type, section, item }) {
  return type === 'header' ? section.title : String(item.id);
}

/**
 * A virtualized list that draws each section as a card. `emptyState` replaces it while no section has items.
 *
 * @param {{ sections: { title?: string, action?: object, items: { id: string }[] }[] }} props
 */
export function CardList({ sections, renderItem, header, footer, emptyState, onRefresh, ...listProps }) {
  const styles = useStyles(createStyles);
  const cells = useMemo(() => buildCells(sections), [sections]);
  const headerView = header ? <View style={styles.header}>{header}</View> : null;
  const scrollProps = {
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && <AppRefreshControl onRefresh={onRefresh} />,
  };

  function renderCell({ item: { type, section, item, index } }) {
    if (type === 'header') {
      return (
        <View style={styles.sectionHeader}>
          <SectionHeader title={section.title} action={section.action} />
        </View>
      );
    }
    const isFirst = index === 0;
    const isLast = index === section.items.length - 1;
    return (
      <View style={isFirst && !section.title && styles.sectionHeader}>
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>{renderItem(item)}</View>
      </View>
    );
  }

  if (cells.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent} {...scrollProps}>
        {headerView}
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={cells}
      renderItem={renderCell}
      keyExtractor={getCellKey}
      getItemType={(cell) => cell.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={headerView}
      ListFooterComponent={footer ? <View style={styles.header}>{footer}</View> : null}
      {...scrollProps}
      {...listProps}
    />
  );
}
