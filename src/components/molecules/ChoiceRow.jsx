import { ListRow } from './ListRow';
import { SelectionMark } from '../atoms/SelectionMark';

/** A radio row or, with isMultiple, a checkbox row. */
export function ChoiceRow({ isChecked, isMultiple = false, ...rowProps }) {
  return (
    <ListRow
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isChecked}
      trailing={<SelectionMark isChecked={isChecked} isRound={!isMultiple} />}
      {...rowProps}
    />
  );
}
