import account from './en/account.json';
import auth from './en/auth.json';
import common from './en/common.json';
import customers from './en/customers.json';
import errors from './en/errors.json';
import imports from './en/imports.json';
import map from './en/map.json';
import masterData from './en/masterData.json';
import more from './en/more.json';
import office from './en/office.json';
import orders from './en/orders.json';
import photos from './en/photos.json';
import record from './en/record.json';
import reports from './en/reports.json';
import review from './en/review.json';
import sync from './en/sync.json';
import validation from './en/validation.json';

export const en = {
  account,
  auth,
  common,
  customers,
  errors,
  imports,
  map,
  masterData,
  more,
  office,
  orders,
  photos,
  record,
  reports,
  review,
  sync,
  validation,
};
