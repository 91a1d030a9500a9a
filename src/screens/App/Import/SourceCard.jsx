import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faTableColumns } from '@fortawesome/free-solid-svg-icons/faTableColumns';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Card } from '@components/atoms/Card';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { PickerSheet } from '@components/organisms/PickerSheet';

import { formatColumnName } from './columnNames';
import { ColumnsSheet } from './ColumnsSheet';
import { useCountText } from './useCountText';

/**
 * The rows that change which sources and columns are imported; `children` are further rows. `openSheet` is "sources",
 * "columns" or null.
 */
export function SourceCard({ kind, sources, openSheet, onOpenSheetChange, onChange, children }) {
  const { t } = useTranslation('imports');
  const translateCount = useCountText();
  const selectedSources = sources.filter((source) => source.isSelected);
  const columnNames = selectedSources.flatMap((source) =>
    Object.values(source.columns)
      .filter((columnIndex) => columnIndex !== null)
      .sort((first, second) => first - second)
      .map((columnIndex) => formatColumnName(t, source, columnIndex)),
  );

  function selectSources(indexes) {
    onChange({ sources: sources.map((source) => ({ ...source, isSelected: indexes.includes(source.index) })) });
  }

  function replaceSource(changedSource) {
    onChange({ sources: sources.map((source) => (source.index === changedSource.index ? changedSource : source)) });
  }

  function renderRow(sheetName, icon, title, names) {
    return (
      <ListRow leading={<IconTile icon={icon} />} title={title} onPress={() => onOpenSheetChange(sheetName)}>
        <AppText variant="secondary" numberOfLines={2}>
          {[...new Set(names)].join(', ') || t('none')}
        </AppText>
      </ListRow>
    );
  }

  const sourcesTitle = translateCount(`${kind}.sources`, selectedSources.length, sources.length);
  const sourceNames = selectedSources.map((source) => source.name);
  return (
    <>
      <Card>
        {children}
        {sources.length > 1 && renderRow('sources', faLayerGroup, sourcesTitle, sourceNames)}
        {selectedSources.length > 0 && renderRow('columns', faTableColumns, t('columns.title'), columnNames)}
      </Card>
      {openSheet === 'sources' && (
        <PickerSheet
          isMultiple
          title={sourcesTitle}
          options={sources.map(({ index, name, rows }) => ({
            id: index,
            title: name,
            subtitle: translateCount(`${kind}.rowCount`, rows.length),
          }))}
          value={selectedSources.map((source) => source.index)}
          onChange={selectSources}
          onClose={() => onOpenSheetChange(null)}
        />
      )}
      {openSheet === 'columns' && (
        <ColumnsSheet
          kind={kind}
          sources={selectedSources}
          onChange={replaceSource}
          onClose={() => onOpenSheetChange(null)}
        />
      )}
    </>
  );
}
