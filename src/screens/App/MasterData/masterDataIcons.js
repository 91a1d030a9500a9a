import { faGasPump } from '@fortawesome/free-solid-svg-icons/faGasPump';
import { faTractor } from '@fortawesome/free-solid-svg-icons/faTractor';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { faWheatAwn } from '@fortawesome/free-solid-svg-icons/faWheatAwn';

export const MASTER_DATA_ICONS = { machines: faTractor, staff: faUser, products: faGasPump };

export function getMasterDataIcon(table, record) {
  return record.kind === 'production' ? faWheatAwn : MASTER_DATA_ICONS[table];
}
