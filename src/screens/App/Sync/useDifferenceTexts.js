import { useTranslation } from 'react-i18next';

import { useFormatters } from '@context/FormattersContext';
import { getOrderDetails } from '@hooks/useOrderDetails';
import { useRecords } from '@hooks/useRecords';
import { joinDetails } from '@i18n/joinDetails';

import { useTimeLineTexts } from '../shared/useTimeLineTexts';

const NAMED_TABLES = ['staff', 'machines', 'products', 'taskTemplates', 'customers', 'fields'];
const WHOLE_ELEMENT_UNITS = { timeLines: 'times', quantityLines: 'quantity', photoIds: 'photo' };
const REFERENCE_PATTERN = /Ids?$/;
const COORDINATE_DECIMAL_PLACES = 5;

function findRecordName(records, recordId) {
  return NAMED_TABLES.map((table) => records[table].get(recordId)?.name).find(Boolean);
}

/** Returns a formatter `(value, values) => text` for each merge unit that is not plain text, a flag or a reference. */
function useMergeUnitFormatters(table, records) {
  const { t } = useTranslation('sync');
  const { formatArea, formatFullDate, formatMonth, formatPrice, formatQuantity, formatUnit } = useFormatters();
  const { formatSpan, formatPause } = useTimeLineTexts();

  function formatPosition(lat, lng) {
    return lat === null ? '' : [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_PLACES)).join(', ');
  }

  function formatRates(rates) {
    return Object.entries(rates)
      .map(([recordId, rate]) => joinDetails([findRecordName(records, recordId), formatPrice(rate)]))
      .join('\n');
  }

  return {
    areaHa: formatArea,
    billingRates: formatRates,
    billPerHour: formatPrice,
    boundary: (_, { areaHa }) => formatArea(areaHa),
    costPerHour: formatPrice,
    costRates: formatRates,
    date: formatFullDate,
    detailLevel: (detailLevel) => t(`more:detailLevel.${detailLevel}.title`),
    homePosition: (_, { homeLat, homeLng }) => formatPosition(homeLat, homeLng),
    kind: (kind) => t(`kinds.${kind}`),
    orderId: (orderId) => getOrderDetails(records, orderId).title,
    origin: (origin) => t(origin === 'phone' ? 'phoneAdded' : 'roles.owner'),
    photo: () => t('tables.media'),
    plannedDate: formatFullDate,
    position: (_, { lat, lng }) => formatPosition(lat, lng),
    pricePerUnit: formatPrice,
    purchasePrice: formatPrice,
    quantity: (quantity, { unit }) => formatQuantity(quantity, unit),
    salePrice: formatPrice,
    seasonStartMonth: (monthNumber) => formatMonth(monthNumber),
    status: (value) => t(table === 'orders' ? `orders:status.${value}` : `workEntryStatuses.${value}`),
    times: (_, timeLine) => joinDetails([formatSpan(timeLine), formatPause(timeLine)]),
    unit: (unit) => formatUnit(unit),
    unitBasis: (unitBasis) => t(`masterData:unitBases.${unitBasis}`),
  };
}

/** Returns the functions that put a Difference of a record of table into the user's words. */
export function useDifferenceTexts(table) {
  const { t } = useTranslation('sync');
  const records = useRecords();
  const mergeUnitFormatters = useMergeUnitFormatters(table, records);

  function formatLabel({ listName, unitName, mine, theirs }) {
    const line = listName && (mine ?? theirs);
    const lineName = line && findRecordName(records, line.resourceId ?? line.productId);
    return joinDetails([t(`attributes.${unitName ?? WHOLE_ELEMENT_UNITS[listName]}`), lineName]);
  }

  function formatMergeUnit(unitName, values) {
    const value = values[unitName];
    if (unitName in mergeUnitFormatters) {
      return mergeUnitFormatters[unitName](value, values);
    }
    if (REFERENCE_PATTERN.test(unitName)) {
      return joinDetails([value].flat().map((recordId) => findRecordName(records, recordId)));
    }
    return typeof value === 'boolean' ? t(value ? 'values.yes' : 'values.no') : value;
  }

  /** side is "mine" or "theirs". */
  function formatValue(difference, side) {
    const { listName, unitName, attributeNames } = difference;
    const values = difference[side];
    if (values === null) {
      return t('values.absent');
    }
    const isCleared = unitName !== null && attributeNames.every((name) => (values[name] ?? null) === null);
    return (!isCleared && formatMergeUnit(unitName ?? WHOLE_ELEMENT_UNITS[listName], values)) || t('values.empty');
  }

  return { formatLabel, formatValue };
}
