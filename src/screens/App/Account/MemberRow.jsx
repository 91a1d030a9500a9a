import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Avatar } from '@components/atoms/Avatar';
import { ListRow } from '@components/molecules/ListRow';
import { isOwner } from '@domain/permissions';
import { useMembership } from '@hooks/useMembership';
import { useRecord } from '@hooks/useRecords';

/** Returns the translation key of what keeps the member's time from being costed, or null. An owner may never drive. */
function findWarningKey(member, staff) {
  if (!staff) {
    return isOwner(member) ? null : 'team.noStaff';
  }
  return Big(staff.costPerHour ?? 0).eq(0) ? 'team.noCost' : null;
}

export function MemberRow({ member, onPress }) {
  const { t } = useTranslation('account');
  const isSelf = useMembership().id === member.id;
  const warningKey = findWarningKey(member, useRecord('staff', member.staffId));
  const role = t(`roles.${member.role}`);

  return (
    <ListRow
      title={member.displayName}
      subtitle={isSelf ? t('team.self', { role }) : role}
      leading={<Avatar name={member.displayName} tone={isOwner(member) ? 'info' : 'primary'} />}
      onPress={onPress}
    >
      {warningKey && (
        <AppText variant="caption" color="warning">
          {t(warningKey)}
        </AppText>
      )}
    </ListRow>
  );
}
