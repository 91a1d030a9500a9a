import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { useFormatters } from '@context/FormattersContext';
import { convertToCalendarDate } from '@domain/calendarDates';
import { useNow } from '@hooks/useNow';

export function InvitationRow({ invitation, isExpanded = false, onPress }) {
  const { t } = useTranslation('account');
  const { formatDate } = useFormatters();
  const isExpired = new Date(invitation.expiresAt) <= useNow();
  const parameters = {
    role: t(`roles.${invitation.role}`),
    date: formatDate(convertToCalendarDate(invitation.expiresAt)),
  };

  return (
    <ListRow
      title={invitation.displayName}
      leading={<IconTile isRound icon={faEnvelope} tone={isExpired ? 'error' : 'warning'} />}
      onPress={onPress}
    >
      <AppText variant="secondary" numberOfLines={isExpanded ? undefined : 1}>
        {invitation.email}
      </AppText>
      <AppText variant="caption" color={isExpired ? 'error' : 'onSurfaceVariant'}>
        {t(isExpired ? 'invitations.expired' : 'invitations.expires', parameters)}
      </AppText>
    </ListRow>
  );
}
