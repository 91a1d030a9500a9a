/**
 * @typedef {import('@services/api/schema').components['schemas']} Schemas
 *
 * @typedef {object} Records The visible records of a workspace: one Map from id to record per table.
 * @property {Map<string, Schemas['CompanyRecord']>} companies
 * @property {Map<string, Schemas['MembershipRecord']>} memberships
 * @property {Map<string, Schemas['StaffRecord']>} staff
 * @property {Map<string, Schemas['MachineRecord']>} machines
 * @property {Map<string, Schemas['ProductRecord']>} products
 * @property {Map<string, Schemas['TaskTemplateRecord']>} taskTemplates
 * @property {Map<string, Schemas['CustomerRecord']>} customers
 * @property {Map<string, Schemas['FieldRecord']>} fields
 * @property {Map<string, Schemas['OrderRecord']>} orders
 * @property {Map<string, Schemas['WorkEntryRecord']>} workEntries
 */

/** The synced tables. A table precedes every table that references it. */
export const TABLES = [
  'companies',
  'staff',
  'memberships',
  'machines',
  'products',
  'taskTemplates',
  'customers',
  'fields',
  'orders',
  'workEntries',
];

/** Returns the company record of the workspace, or undefined before the first download. */
export function getCompany(records) {
  return records.companies.values().next().value;
}
