/** Joins the details of a row with middle dots, leaving out each one that is falsy. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

export function joinNames(records) {
  return records.map((record) => record.name).join(', ');
}
