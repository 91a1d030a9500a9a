import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Avatar } from '@components/atoms/Avatar';
import { IconTile } from '@components/atoms/IconTile';
import { ChoiceRow } from '@components/molecules/ChoiceRow';
import { ListRow } from '@components/molecules/ListRow';

import { RowNotice, STATUS_APPEARANCES } from './RowNotice';

function joinTexts(texts, separator) {
  return texts.filter(Boolean).join(separator);
}

export function CustomerPreviewRow({ row, isChecked, hasSourceName, onToggle }) {
  const { t } = useTranslation('imports');
  const { name, street, postcode, town, contactName, phone, email } = row.attributes;
  const contactText = joinTexts([contactName, phone, email], ' · ');
  const rowLabel = joinTexts([hasSourceName && row.sourceName, t('preview.row', { rowNumber: row.rowNumber })], ', ');
  const contentProps = {
    title: name || t('customers.unnamed'),
    subtitle: joinTexts([street, joinTexts([postcode, town], ' ')], ', '),
    titleColor: isChecked ? 'onSurface' : 'onSurfaceVariant',
    children: (
      <>
        {Boolean(contactText) && <AppText variant="caption">{contactText}</AppText>}
        {row.notice && <RowNotice row={row} prefix={rowLabel} />}
      </>
    ),
  };

  if (row.status !== 'ready') {
    return <ListRow accessible leading={<IconTile isRound {...STATUS_APPEARANCES[row.status]} />} {...contentProps} />;
  }
  return (
    <ChoiceRow isMultiple isChecked={isChecked} leading={<Avatar name={name} />} onPress={onToggle} {...contentProps} />
  );
}
