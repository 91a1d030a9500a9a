import { useIsOwner } from '@hooks/useMembership';

import { FormScreen } from './FormScreen';
import { OwnerOnlyScreen } from './OwnerOnlyScreen';

/** A FormScreen that only an owner can submit. The role can change while the screen is open. */
export function OwnerFormScreen(formScreenProps) {
  return useIsOwner() ? <FormScreen {...formScreenProps} /> : <OwnerOnlyScreen title={formScreenProps.title} />;
}
