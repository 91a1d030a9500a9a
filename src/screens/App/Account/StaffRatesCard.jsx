import { faCoins } from '@fortawesome/free-solid-svg-icons/faCoins';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { useFormatters } from '@context/FormattersContext';
import { useOpenScreen } from '@hooks/useOpenScreen';

export function StaffRatesCard({ staff }) {
  const { t } = useTranslation('account');
  const { formatMoney } = useFormatters();
  const openScreen = useOpenScreen();

  return (
    <Card>
      <ListRow
        title={t('staff.rates')}
        subtitle={t('staff.rateAmounts', {
          bill: formatMoney(staff.billPerHour),
          cost: formatMoney(staff.costPerHour ?? 0),
        })}
        leading={<IconTile icon={faCoins} />}
        onPress={() => openScreen('StaffEdit', { recordId: staff.id })}
      />
    </Card>
  );
}
