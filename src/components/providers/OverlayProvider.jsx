import { Portal } from 'react-native-paper';

import { ConfirmationProvider } from './ConfirmationProvider';

/** Hosts the dialogs and sheets of its children. Their content sees the contexts above this provider only. */
export function OverlayProvider({ children }) {
  return (
    <ConfirmationProvider>
      <Portal.Host>{children}</Portal.Host>
    </ConfirmationProvider>
  );
}
