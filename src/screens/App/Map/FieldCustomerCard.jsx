import { Card } from '@components/atoms/Card';
import { ListRow } from '@components/molecules/ListRow';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useRecord } from '@hooks/useRecords';

import { ContactButtons } from '../shared/ContactButtons';

export function FieldCustomerCard({ customerId, hasChevron }) {
  const openScreen = useOpenScreen();
  const customer = useRecord('customers', customerId);
  if (!customer) {
    return null;
  }

  return (
    <Card>
      <ListRow
        hasChevron={hasChevron}
        title={customer.name}
        subtitle={customer.town}
        actions={<ContactButtons isCompact customer={customer} />}
        onPress={() => openScreen('CustomerDetail', { customerId })}
      />
    </Card>
  );
}
