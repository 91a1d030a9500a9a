import { randomUUID } from 'node:crypto';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Returns a copy of records in which each UUID has a new value, so that one server can be seeded with them again. */
export function replaceIds(records) {
  const json = JSON.stringify(records);
  const newIdsByOldId = new Map(json.match(UUID_PATTERN).map((id) => [id, randomUUID()]));
  return JSON.parse(json.replace(UUID_PATTERN, (id) => newIdsByOldId.get(id)));
}
