import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Returns the value attribute of an `<input>` whose type is mode. */
export function formatDateTimeText(value, mode) {
  return lightFormat(value, INPUT_FORMATS[mode]);
}

/** Returns baseValue with its local date or time replaced by text, or null if text is incomplete. */
export function parseDateTimeText(text, mode, baseValue) {
  const parts = {
    date: formatDateTimeText(baseValue, 'date'),
    time: formatDateTimeText(baseValue, 'time'),
    [mode]: text,
  };
  const value = parseISO(`${parts.date}T${parts.time}`);
  return text !== '' && isValid(value) ? value : null;
}
