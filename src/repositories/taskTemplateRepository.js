import { getStandardTasks } from '@data/standardTasks';
import { isOwner } from '@domain/permissions';
import { parseAttributes } from '@domain/schemas/attributeSchemas';
import { taskTemplateSchema } from '@domain/schemas/taskTemplateSchema';
import { listCopies } from '@domain/taskTemplates';
import { normalizeText } from '@domain/textSearch';

import { buildUpsert } from './changes';
import { getExistingRecord } from './existingRecord';
import { createOwnerWrite } from './ownerWrite';

/** Returns the standard tasks whose name no task template has. */
export function listMissingStandardTasks(taskTemplates, language) {
  const names = new Set([...taskTemplates.values()].map(({ name }) => normalizeText(name)));
  return getStandardTasks(language).filter(({ name }) => !names.has(normalizeText(name)));
}

export function createTaskTemplateRepository({ replica, createId, getMembership }) {
  const writeAsOwner = createOwnerWrite({ replica, getMembership });

  return {
    adoptStandardTasks: (language) =>
      writeAsOwner((records) =>
        listMissingStandardTasks(records.taskTemplates, language).map(({ name, unitBasis }) =>
          buildUpsert('taskTemplates', createId(), { name, unitBasis, origin: 'office' }),
        ),
      ),

    createTaskTemplate: (attributes) =>
      writeAsOwner(() => [
        buildUpsert('taskTemplates', createId(), {
          ...parseAttributes(taskTemplateSchema, attributes),
          origin: 'office',
        }),
      ]),

    /** Adds a phone-added copy of a template. It takes the parent's unitBasis and, for a worker, its price. */
    extendTaskTemplate: (parentId, attributes) =>
      replica.write((records) => {
        const { unitBasis, pricePerUnit } = getExistingRecord(records, 'taskTemplates', parentId);
        const inherited = isOwner(getMembership()) ? { unitBasis } : { unitBasis, pricePerUnit };
        const payload = parseAttributes(taskTemplateSchema, { pricePerUnit, ...attributes, ...inherited });
        return [buildUpsert('taskTemplates', createId(), { ...payload, origin: 'phone', parentId })];
      }),

    updateTaskTemplate: (baseRecord, attributes, { shouldRepriceCopies = false } = {}) =>
      writeAsOwner((records) => {
        const payload = parseAttributes(taskTemplateSchema.omit(['unitBasis']), { ...baseRecord, ...attributes });
        const copies = shouldRepriceCopies ? listCopies(records.taskTemplates, baseRecord.id) : [];
        return [
          buildUpsert('taskTemplates', baseRecord.id, payload, baseRecord),
          ...copies.map((copy) => buildUpsert('taskTemplates', copy.id, { pricePerUnit: payload.pricePerUnit })),
        ];
      }),
  };
}
