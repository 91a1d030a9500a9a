import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';
import { Screen } from '@components/organisms/Screen';
import { useAction } from '@hooks/useAction';
import { useRepository } from '@hooks/useRepository';
import { joinDetails } from '@i18n/joinDetails';
import { createSyncQueueRepository } from '@repositories/syncQueueRepository';
import { sizes } from '@themes/layout';

import { ChangeList } from './ChangeList';
import { Comparison } from './Comparison';
import { describeRecord } from './describeRecord';
import { useDiscardQuestion } from './useDiscardQuestion';
import { useShareChanges } from './useShareChanges';

/** In a delete against an edit, only the side that edited has values to show. */
const EDITING_SIDES = { they_deleted: 'mine', i_deleted: 'theirs' };

/** Here "theirs" drops recorded work that exists nowhere else. */
const DISCARDING_TYPES = ['they_deleted', 'lost_to_acceptance'];

export function ConflictView({ conflict, records }) {
  const { type, syncItem, differences, mergedDifferences, canKeepMine } = conflict;
  const { t } = useTranslation('sync');
  const { resolveConflict } = useRepository(createSyncQueueRepository);
  const runAction = useAction();
  const confirmDiscard = useDiscardQuestion();
  const shareChanges = useShareChanges(syncItem, differences);
  const [chosenSides, setChosenSides] = useState({});
  const { title, typeLabel } = describeRecord(t, records, syncItem);
  const editingSide = EDITING_SIDES[type];
  const isSelectable = type === 'both_edited';
  const sidesByKey = Object.fromEntries(differences.map(({ key }) => [key, chosenSides[key] ?? 'mine']));
  const selectionProps = { sidesByKey, onSelect: (key, side) => setChosenSides({ ...chosenSides, [key]: side }) };

  async function saveResolution(resolution) {
    const isDiscarding = resolution === 'theirs' && DISCARDING_TYPES.includes(type);
    if (!isDiscarding || (await confirmDiscard())) {
      await runAction(() => resolveConflict(conflict, resolution));
    }
  }

  const footer = (
    <>
      {isSelectable && <Button label={t('conflict.saveSelection')} onPress={() => saveResolution(sidesByKey)} />}
      {type === 'lost_to_acceptance' && <Button label={t('share')} icon={faShareNodes} onPress={shareChanges} />}
      <Row isWrapping align="stretch">
        {(canKeepMine ? ['mine', 'theirs'] : ['theirs']).map((side) => (
          <Button
            key={side}
            label={t(`conflict.${type}.${side}`)}
            variant="tonal"
            size="medium"
            flex={1}
            onPress={() => saveResolution(side)}
          />
        ))}
      </Row>
    </>
  );

  return (
    <Screen
      title={t(`conflict.${type}.title`)}
      subtitle={joinDetails([typeLabel, title])}
      maxWidth={sizes.formWidth}
      footer={footer}
    >
      <AppText color="onSurfaceVariant">{t(`conflict.${type}.message`)}</AppText>
      {editingSide ? (
        <ChangeList
          title={t(`changes.${editingSide}`)}
          table={syncItem.table}
          differences={differences}
          side={editingSide}
        />
      ) : (
        <Comparison conflict={conflict} {...(isSelectable && selectionProps)} />
      )}
      <ChangeList title={t('conflict.merged')} table={syncItem.table} differences={mergedDifferences} />
    </Screen>
  );
}
