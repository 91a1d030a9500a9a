import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Chip } from '@components/atoms/Chip';
import { Row } from '@components/atoms/Row';

/** @param {{ role: 'checkbox' | 'radio', options: { id?: string, name: string, customerCount: number }[] }} props */
export function FilterOptionChips({ role, options, emptyMessage, getIsSelected, onPress }) {
  const { t } = useTranslation('customers');
  if (options.length === 0) {
    return <AppText variant="secondary">{emptyMessage}</AppText>;
  }

  return (
    <Row isWrapping>
      {options.map((option) => {
        const isSelected = getIsSelected(option);
        return (
          <Chip
            key={option.id ?? option.name}
            role={role}
            aria-checked={isSelected}
            aria-label={t('filters.option', { name: option.name, count: option.customerCount })}
            label={option.name}
            count={option.customerCount}
            icon={isSelected ? faCheck : undefined}
            isSelected={isSelected}
            onPress={() => onPress(option)}
          />
        );
      })}
    </Row>
  );
}
