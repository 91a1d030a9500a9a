import { useTranslation } from 'react-i18next';

import { Pill } from '@components/atoms/Pill';
import { ListRow } from '@components/molecules/ListRow';
import { Section } from '@components/molecules/Section';

import { DifferenceValue } from './DifferenceValue';
import { useDifferenceTexts } from './useDifferenceTexts';

/** Lists the new value of each difference: that of `side` or, without it, that of the side which changed it. */
export function ChangeList({ title, table, differences, side }) {
  const { t } = useTranslation('sync');
  const { formatLabel } = useDifferenceTexts(table);

  if (differences.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {differences.map((difference) => (
        <ListRow
          key={difference.key}
          title={formatLabel(difference)}
          value={
            !side && (
              <Pill
                label={t(`sides.${difference.changedBy}`)}
                tone={difference.changedBy === 'mine' ? 'primary' : 'info'}
              />
            )
          }
        >
          <DifferenceValue table={table} difference={difference} side={side ?? difference.changedBy} />
        </ListRow>
      ))}
    </Section>
  );
}
