import { FieldThumbnail } from '@components/atoms/FieldThumbnail';
import { ListRow } from '@components/molecules/ListRow';
import { useFormatters } from '@context/FormattersContext';

export function FieldRow({ field, ...rowProps }) {
  const { formatArea } = useFormatters();
  return (
    <ListRow
      title={field.name}
      subtitle={formatArea(field.areaHa)}
      leading={<FieldThumbnail boundary={field.boundary} />}
      {...rowProps}
    />
  );
}
