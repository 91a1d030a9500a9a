import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { ChoiceRow } from '@components/molecules/ChoiceRow';
import { ListRow } from '@components/molecules/ListRow';
import { joinDetails } from '@i18n/joinDetails';
import { TONES } from '@themes/colors';
import { spacing } from '@themes/layout';

import { RowNotice, STATUS_APPEARANCES } from './RowNotice';

function joinTexts(texts, separator) {
  return texts.filter(Boolean).join(separator);
}

function listDetails({ street, postcode, town, contactName, phone, email }) {
  return [
    { icon: faLocationDot, text: joinTexts([street, joinTexts([postcode, town], '\u00a0')], ', ') },
    { icon: faUser, text: contactName },
    { icon: faPhone, text: phone },
    { icon: faEnvelope, text: email },
  ].filter(({ text }) => text);
}

export function CustomerPreviewRow({ row, isChecked, hasSourceName, onToggle }) {
  const { t } = useTranslation('imports');
  const { tone, icon: statusIcon } = STATUS_APPEARANCES[row.status];
  const rowLabel = joinTexts([hasSourceName && row.sourceName, t('preview.row', { rowNumber: row.rowNumber })], ', ');
  const contentProps = {
    title: row.attributes.name || joinDetails(row.cells),
    titleColor: isChecked ? 'onSurface' : 'onSurfaceVariant',
    children: (
      <>
        <Row isWrapping gap="none" style={{ columnGap: spacing.md }}>
          {listDetails(row.attributes).map(({ icon, text }) => (
            <Row key={icon.iconName} gap="xs" style={{ flexShrink: 1 }}>
              <Icon icon={icon} color="outline" size={12} />
              <AppText variant="secondary" numberOfLines={3}>
                {text}
              </AppText>
            </Row>
          ))}
        </Row>
        {row.notice && <RowNotice row={row} prefix={rowLabel} />}
      </>
    ),
  };

  if (row.status === 'ready') {
    return <ChoiceRow isMultiple isChecked={isChecked} onPress={onToggle} {...contentProps} />;
  }
  return (
    <ListRow
      accessible
      trailing={<Icon icon={statusIcon} color={TONES[tone].foreground} size={22} />}
      {...contentProps}
    />
  );
}
