import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { EmptyRow } from '@components/molecules/EmptyRow';
import { Section } from '@components/molecules/Section';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 25;

/** A Section that starts with its first few items, so that a long list does not push the next section out of reach. */
export function PagedSection({ items, renderItem, emptyMessage, ...sectionProps }) {
  const { t } = useTranslation('customers');
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const nextPageSize = Math.min(PAGE_SIZE, items.length - visibleCount);
  // A single remaining item takes no more room than the button would.
  const hasNextPage = nextPageSize > 1;

  return (
    <Section {...sectionProps}>
      {items.length === 0 && <EmptyRow message={emptyMessage} />}
      {(hasNextPage ? items.slice(0, visibleCount) : items).map(renderItem)}
      {hasNextPage && (
        <Button
          label={t('detail.showMore', { count: nextPageSize })}
          variant="text"
          size="medium"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
