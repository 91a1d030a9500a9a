import { ActiveSwitchCard } from './ActiveSwitchCard';
import { OwnerFormScreen } from '../shared/OwnerFormScreen';

/** The frame around the inputs of a staff member, a machine or a product. It takes the result of useMasterDataForm. */
export function MasterDataFormScreen({ form, title, isNew, children }) {
  return (
    <OwnerFormScreen title={title} form={form}>
      {children}
      {!isNew && <ActiveSwitchCard form={form} />}
    </OwnerFormScreen>
  );
}
