import { useIsOwner } from '@hooks/useMembership';

import { ActiveSwitchCard } from './ActiveSwitchCard';
import { FormScreen } from '../shared/FormScreen';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';

/** The frame around the inputs of a staff member, a machine or a product. It takes the result of useMasterDataForm. */
export function MasterDataFormScreen({ form, title, isNew, children }) {
  const isOwner = useIsOwner();

  if (!isOwner) {
    return <OwnerOnlyScreen title={title} />;
  }
  return (
    <FormScreen title={title} form={form}>
      {children}
      {!isNew && <ActiveSwitchCard form={form} />}
    </FormScreen>
  );
}
