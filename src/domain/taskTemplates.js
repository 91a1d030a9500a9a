/** Returns the phone-added copies of a task template, copies of copies included. */
export function listCopies(taskTemplatesById, parentId) {
  return [...taskTemplatesById.values()]
    .filter((taskTemplate) => taskTemplate.parentId === parentId)
    .flatMap((copy) => [copy, ...listCopies(taskTemplatesById, copy.id)]);
}
