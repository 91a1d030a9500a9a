import { createContext, use } from 'react';

export const FormattersContext = createContext(null);

/** @returns {ReturnType<typeof import('@i18n/formatters').createFormatters>} */
export function useFormatters() {
  return use(FormattersContext);
}
