import { faDrawPolygon } from '@fortawesome/free-solid-svg-icons/faDrawPolygon';
import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@components/atoms/IconTile';
import { DecimalInput } from '@components/molecules/DecimalInput';
import { ListRow } from '@components/molecules/ListRow';
import { Section } from '@components/molecules/Section';

import { PositionInput } from '../shared/PositionInput';

/** The form's sections for a field without a boundary: the two ways to get one, or a pin and an area. */
export function NoBoundarySections({ form, onDraw, onWalk }) {
  const { t } = useTranslation('map');

  return (
    <>
      <Section title={t('field.outline')}>
        <ListRow
          title={t('field.draw')}
          subtitle={t('field.drawHint')}
          leading={<IconTile icon={faDrawPolygon} />}
          onPress={onDraw}
        />
        <ListRow
          title={t('field.walk')}
          subtitle={t('field.walkHint')}
          leading={<IconTile icon={faPersonWalking} />}
          onPress={onWalk}
        />
      </Section>
      <Section isPadded title={t('field.withoutOutline')}>
        <PositionInput label={t('field.pin')} {...form.getInputProps('pinPosition')} />
        <DecimalInput label={t('field.area')} suffix={t('units.ha')} {...form.getInputProps('manualAreaHa')} />
      </Section>
    </>
  );
}
