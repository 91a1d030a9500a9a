import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Card } from '@components/atoms/Card';
import { Column } from '@components/atoms/Column';
import { FieldsIllustration } from '@components/atoms/FieldsIllustration';
import { Pill } from '@components/atoms/Pill';
import { Row } from '@components/atoms/Row';

import { SheetIllustration } from './SheetIllustration';

const FORMAT_NAMES_BY_KIND = {
  customers: ['Excel (XLSX)', 'CSV'],
  fields: ['Shapefile (ZIP)', 'GeoPackage', 'GeoJSON', 'KML'],
};

/** Shows what a file of `kind` holds, and its formats. */
export function FormatCard({ kind }) {
  const { t } = useTranslation('imports');

  return (
    <Card isPadded>
      <Column align="center">
        {kind === 'customers' ? <SheetIllustration /> : <FieldsIllustration icon={faFileImport} />}
      </Column>
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {t(`${kind}.introTitle`)}
        </AppText>
        <AppText color="onSurfaceVariant">{t(`${kind}.introMessage`)}</AppText>
      </Column>
      <Row isWrapping>
        {FORMAT_NAMES_BY_KIND[kind].map((formatName) => (
          <Pill key={formatName} label={formatName} tone="primary" />
        ))}
      </Row>
    </Card>
  );
}
