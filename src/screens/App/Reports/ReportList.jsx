import { Card } from '@components/atoms/Card';
import { CardList } from '@components/organisms/CardList';

/** The layout of every report: a card with the period and the totals, an optional annotation, then the rows. */
export function ReportList({ periodRow, totals, annotation, sections, ...listProps }) {
  const hasRows = sections.some((section) => section.items.length > 0);
  return (
    <CardList
      sections={sections}
      header={
        <>
          <Card>
            {periodRow}
            {hasRows && totals}
          </Card>
          {annotation}
        </>
      }
      {...listProps}
    />
  );
}
