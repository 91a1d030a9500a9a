import account from './de/account.json';
import auth from './de/auth.json';
import common from './de/common.json';
import customers from './de/customers.json';
import errors from './de/errors.json';
import imports from './de/imports.json';
import map from './de/map.json';
import masterData from './de/masterData.json';
import more from './de/more.json';
import office from './de/office.json';
import orders from './de/orders.json';
import photos from './de/photos.json';
import record from './de/record.json';
import reports from './de/reports.json';
import review from './de/review.json';
import sync from './de/sync.json';
import validation from './de/validation.json';

export const de = {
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
