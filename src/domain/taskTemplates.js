/** Returns the phone-added copies of a task template, copies of copies included. */
export function listCopies(taskTemplatesById, parentId) {
  return [...taskTemplatesById.values()]
    .filter((taskTemplate) => taskTemplate.parentId === parentId)
    .flatMap((copy) => [copy, ...listCopies(taskTemplatesById, copy.id)]);
}

/** Returns the template that a phone-added copy descends from, through copies of copies, or else taskTemplate. */
export function findRootTemplate(taskTemplatesById, taskTemplate) {
  const parent = taskTemplatesById.get(taskTemplate?.parentId);
  return parent ? findRootTemplate(taskTemplatesById, parent) : taskTemplate;
}
