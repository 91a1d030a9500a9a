import { createContext, use } from 'react';

export const ConfirmationContext = createContext(null);

/**
 * Returns a function that shows a question and resolves to true if the user confirms it.
 *
 * @returns {(question: {
 *   title: string,
 *   message?: string,
 *   confirmLabel: string,
 *   cancelLabel?: string,
 *   isDestructive?: boolean,
 * }) => Promise<boolean>}
 */
export function useConfirmation() {
  return use(ConfirmationContext);
}
