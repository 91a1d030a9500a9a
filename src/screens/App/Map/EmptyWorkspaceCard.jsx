import { faAddressBook } from '@fortawesome/free-solid-svg-icons/faAddressBook';
import { faDrawPolygon } from '@fortawesome/free-solid-svg-icons/faDrawPolygon';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Column } from '@components/atoms/Column';
import { IconTile } from '@components/atoms/IconTile';
import { Row } from '@components/atoms/Row';
import { useIsOwner, useMembership } from '@hooks/useMembership';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useTable } from '@hooks/useRecords';
import { sizes, spacing } from '@themes/layout';

import { PositionNotice } from '../shared/PositionNotice';

/** The next step in a workspace without fields. */
export function EmptyWorkspaceCard({ positionState }) {
  const { t } = useTranslation('map');
  const { role } = useMembership();
  const isOwner = useIsOwner();
  const openScreen = useOpenScreen();
  const hasCustomers = useTable('customers').size > 0;
  const textKey = `empty.${role}${hasCustomers ? 'Field' : 'Customer'}`;

  return (
    <Column gap="sm" style={{ paddingBottom: spacing.sm }}>
      <Row gap="md" align="flex-start" style={{ paddingBottom: spacing.sm }}>
        <IconTile icon={hasCustomers ? faDrawPolygon : faAddressBook} size={sizes.mainButton} />
        <Column flex={1} gap="xs">
          <AppText role="heading" variant="title">
            {t(`${textKey}Title`)}
          </AppText>
          <AppText variant="secondary">{t(`${textKey}Message`)}</AppText>
        </Column>
      </Row>
      {isOwner && !hasCustomers && (
        <Button label={t('empty.addCustomer')} icon={faPlus} onPress={() => openScreen('CustomerEdit')} />
      )}
      {isOwner && hasCustomers && (
        <>
          <Button label={t('field.add')} icon={faPlus} onPress={() => openScreen('FieldEdit')} />
          <Button
            label={t('empty.importFields')}
            icon={faFileImport}
            variant="tonal"
            size="medium"
            onPress={() => openScreen('Import', { kind: 'fields' })}
          />
        </>
      )}
      {positionState.positionStatus === 'denied' && (
        <PositionNotice positionState={positionState} purpose={t('location.mapPurpose')} />
      )}
      {positionState.positionStatus === 'undetermined' && (
        <Button
          label={t('location.enable')}
          icon={faLocationArrow}
          variant="text"
          size="medium"
          onPress={positionState.enableLocation}
        />
      )}
    </Column>
  );
}
