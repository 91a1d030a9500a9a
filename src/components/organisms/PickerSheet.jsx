import { PickerList } from './PickerList';
import { SheetFrame } from './SheetFrame';

/**
 * A searchable list to choose from. `value` is an id, or with isMultiple an array of ids. A single choice closes the
 * sheet; each tap of a multiple choice calls onChange.
 *
 * @param {{ options: { id: string, title: string, subtitle?: string, leading?: import('react').ReactNode }[] }} props
 */
export function PickerSheet({ title, onClose, ...listProps }) {
  return (
    <SheetFrame isFullHeight label={title} onClose={onClose}>
      <PickerList title={title} onClose={onClose} {...listProps} />
    </SheetFrame>
  );
}
