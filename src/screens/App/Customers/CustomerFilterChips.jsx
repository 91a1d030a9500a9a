import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';

import { Chip } from '@components/atoms/Chip';
import { IconButton } from '@components/atoms/IconButton';
import { ChipBar } from '@components/molecules/ChipBar';
import { useStyles } from '@context/ThemeContext';
import { findByIds } from '@domain/collections';
import { METERS_PER_KILOMETER } from '@domain/radius';
import { useLengthFormatter } from '@i18n/useLengthFormatter';

import { createStyles } from './CustomerFilterChips.styles';

/** A removable chip per active filter, and a shortcut for each kind of filter that is not set. */
export function CustomerFilterChips({ filterState, onOpenSheet }) {
  const { t } = useTranslation('customers');
  const formatLength = useLengthFormatter();
  const styles = useStyles(createStyles);
  const { records, filters, positionState, changeFilters, toggleTaskTemplate, enableRadius } = filterState;
  const { taskTemplateIds, town, radiusKm, isArchived } = filters;
  const isNearMeOffered = town === null && radiusKm === null && positionState.positionStatus !== 'denied';

  function renderActiveChip(key, label, onRemove) {
    return (
      <Chip
        key={key}
        isSelected
        label={label}
        aria-label={t('filters.remove', { label })}
        trailingIcon={faXmark}
        onPress={onRemove}
      />
    );
  }

  return (
    <ChipBar>
      <IconButton
        isRound
        icon={faSliders}
        label={t('filters.title')}
        variant="surface"
        style={styles.button}
        onPress={onOpenSheet}
      />
      {isArchived && renderActiveChip('archived', t('filters.archived'), () => changeFilters({ isArchived: false }))}
      {findByIds(records.taskTemplates, taskTemplateIds).map(({ id, name }) =>
        renderActiveChip(id, name, () => toggleTaskTemplate(id)),
      )}
      {taskTemplateIds.length === 0 && (
        <Chip label={t('filters.activity')} trailingIcon={faChevronDown} onPress={onOpenSheet} />
      )}
      {town !== null && renderActiveChip('town', town, () => changeFilters({ town: null }))}
      {radiusKm !== null &&
        renderActiveChip(
          'radius',
          t('filters.withinRadius', { radius: formatLength(radiusKm * METERS_PER_KILOMETER) }),
          () => changeFilters({ radiusKm: null }),
        )}
      {isNearMeOffered && <Chip label={t('filters.nearMe')} icon={faLocationArrow} onPress={enableRadius} />}
    </ChipBar>
  );
}
