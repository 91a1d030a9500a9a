import { CustomerDetailScreen } from '@screens/App/Customers/CustomerDetailScreen';
import { CustomerEditScreen } from '@screens/App/Customers/CustomerEditScreen';
import { CustomerListScreen } from '@screens/App/Customers/CustomerListScreen';

export const customerRoutes = {
  CustomerList: CustomerListScreen,
  CustomerDetail: CustomerDetailScreen,
  CustomerEdit: CustomerEditScreen,
};
