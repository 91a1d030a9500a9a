import { screen } from '@testing-library/react-native';

import { buildCustomer, buildField, buildOrder, buildTaskTemplate } from './factories';

/** Inside the field of Hof Birkenweg. */
export const POSITION_IN_FIELD = { lat: 52.0004, lng: 10.0007 };

/**
 * Returns record arrays with these customers:
 *
 * | Name              | Town       | Order  | From POSITION_IN_FIELD |
 * | Hof Birkenweg     | Talstadt   | Baling | 0 m                    |
 * | Agrar Eichenfeld  | Eichenfeld | Mowing | 3.3 km                 |
 * | Biohof Sonnenhang | Oberau     | Baling | 11.1 km                |
 * | Gemeinde Oberau   | Oberau     | none   | no position            |
 * | Alte Ziegelei     | Talstadt   | none   | no position, archived  |
 */
export function buildCustomerWorkspace() {
  const [baling, mowing] = ['Baling', 'Mowing'].map((name) => buildTaskTemplate({ name }));
  const customers = [
    buildCustomer({ name: 'Hof Birkenweg', phone: '+49 171 3920 011', email: 'info@hof-birkenweg.example' }),
    buildCustomer({ name: 'Agrar Eichenfeld', town: 'Eichenfeld', lat: 52.03, lng: 10 }),
    buildCustomer({ name: 'Biohof Sonnenhang', town: 'Oberau', lat: 52.1, lng: 10 }),
    buildCustomer({ name: 'Gemeinde Oberau', town: 'Oberau' }),
    buildCustomer({ name: 'Alte Ziegelei', archived: true }),
  ];
  return {
    taskTemplates: [baling, mowing],
    customers,
    fields: [buildField({ customerId: customers[0].id })],
    orders: [baling, mowing, baling].map(({ id }, index) =>
      buildOrder({ customerId: customers[index].id, taskTemplateId: id }),
    ),
  };
}

/** Returns the names of the customers of buildCustomerWorkspace that are on screen, from top to bottom. */
export function listVisibleCustomerNames() {
  const names = buildCustomerWorkspace().customers.map((customer) => customer.name);
  return screen.queryAllByText(new RegExp(`^(${names.join('|')})$`)).map((element) => element.props.children);
}
