import { createContext, use } from 'react';

export const ConfirmationContext = createContext(null);

/**
 * Returns a function that shows a question and resolves to true (confirmed), false (cancelled) or "alternative".
 *
 * @returns {(question: {
 *   title: string,
 *   message?: string,
 *   listItems?: string[],
 *   confirmLabel: string,
 *   alternativeLabel?: string,
 *   cancelLabel?: string,
 *   isDestructive?: boolean,
 * }) => Promise<boolean | 'alternative'>}
 */
export function useConfirmation() {
  return use(ConfirmationContext);
}
