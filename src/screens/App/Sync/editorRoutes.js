const EDITORS = {
  companies: { name: 'CompanySettings', idParam: 'companyId' },
  staff: { name: 'StaffEdit', idParam: 'recordId' },
  machines: { name: 'MachineEdit', idParam: 'recordId' },
  products: { name: 'ProductEdit', idParam: 'recordId' },
  taskTemplates: { name: 'TaskTemplateEdit', idParam: 'taskTemplateId' },
  customers: { name: 'CustomerEdit', idParam: 'customerId' },
  fields: { name: 'FieldEdit', idParam: 'fieldId' },
  orders: { name: 'OrderEdit', idParam: 'orderId' },
  workEntries: { name: 'WorkEntry', idParam: 'workEntryId', isOpenToWorkers: true },
};

/** Returns the route that edits the record of a sync item, or null if the user cannot edit it. */
export function findEditorRoute(records, { table, recordId }, isOwner) {
  const editor = EDITORS[table];
  if (!editor || !records[table].has(recordId) || !(isOwner || editor.isOpenToWorkers)) {
    return null;
  }
  return { name: editor.name, params: { [editor.idParam]: recordId } };
}
