// Boundary vertices take most of the time of parsing a workspace, and only maps and distances read them. They are
// therefore stored as a string inside their record, and parsed on first access.

export function encodeRecord(record) {
  return record.boundary ? { ...record, boundary: JSON.stringify(record.boundary.coordinates) } : record;
}

/** Turns the freshly parsed result of encodeRecord back into the record, in place. */
export function decodeRecord(storedRecord) {
  const coordinatesText = storedRecord.boundary;
  if (coordinatesText) {
    let coordinates;
    storedRecord.boundary = {
      type: 'Polygon',
      get coordinates() {
        coordinates ??= JSON.parse(coordinatesText);
        return coordinates;
      },
    };
  }
  return storedRecord;
}
