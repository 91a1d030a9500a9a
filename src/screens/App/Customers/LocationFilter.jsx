import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Column } from '@components/atoms/Column';
import { RadiusSlider } from '@components/molecules/RadiusSlider';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { listTownOptions } from '@domain/customerFilterOptions';

import { FilterOptionChips } from './FilterOptionChips';
import { PositionNotice } from '../shared/PositionNotice';

const MODES = ['anywhere', 'town', 'radius'];

function getMode({ town, radiusKm }, isChoosingTown) {
  if (radiusKm !== null) {
    return 'radius';
  }
  return town !== null || isChoosingTown ? 'town' : 'anywhere';
}

/** Chooses between no location filter, a town and a radius. */
export function LocationFilter({ filterState }) {
  const { t } = useTranslation('customers');
  const { records, filters, context, positionState, changeFilters, enableRadius } = filterState;
  const [isChoosingTown, setIsChoosingTown] = useState(false);
  const mode = getMode(filters, isChoosingTown);
  const isDenied = positionState.positionStatus === 'denied';
  const isSelectedTown = (option) => option.name === filters.town;

  function changeMode(nextMode) {
    setIsChoosingTown(nextMode === 'town');
    if (nextMode === 'radius') {
      enableRadius();
    } else if (nextMode !== mode) {
      changeFilters({ town: null, radiusKm: null });
    }
  }

  function selectTown(option) {
    setIsChoosingTown(false);
    changeFilters({ town: option.name });
  }

  return (
    <Column gap="md">
      <SegmentedControl
        label={t('filters.location')}
        options={MODES.map((value) => ({
          value,
          label: t(`filters.modes.${value}`),
          isDisabled: value === 'radius' && isDenied,
        }))}
        value={mode}
        onChange={changeMode}
      />
      {mode === 'town' && (
        <FilterOptionChips
          role="radio"
          options={listTownOptions(records, filters, context).filter(
            (option) => option.customerCount > 0 || isSelectedTown(option),
          )}
          emptyMessage={t('filters.noTowns')}
          getIsSelected={isSelectedTown}
          onPress={selectTown}
        />
      )}
      {mode === 'radius' && (
        <RadiusSlider
          label={t('filters.radius')}
          radiusKm={filters.radiusKm}
          isDisabled={isDenied}
          onChange={(radiusKm) => changeFilters({ radiusKm })}
        />
      )}
      {mode === 'radius' && positionState.isSamplePosition && (
        <AppText variant="caption">{t('list.samplePosition')}</AppText>
      )}
      {(mode === 'radius' || isDenied) && (
        <PositionNotice positionState={positionState} purpose={t('filters.positionPurpose')} />
      )}
    </Column>
  );
}
