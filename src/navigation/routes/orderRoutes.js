import { OrderDetailScreen } from '@screens/App/Orders/OrderDetailScreen';
import { OrderEditScreen } from '@screens/App/Orders/OrderEditScreen';
import { OrderListScreen } from '@screens/App/Orders/OrderListScreen';
import { ReportsScreen } from '@screens/App/Reports/ReportsScreen';
import { ReviewDetailScreen } from '@screens/App/Review/ReviewDetailScreen';
import { ReviewListScreen } from '@screens/App/Review/ReviewListScreen';

export const orderRoutes = {
  OrderList: OrderListScreen,
  OrderDetail: OrderDetailScreen,
  OrderEdit: OrderEditScreen,
  ReviewList: ReviewListScreen,
  ReviewDetail: ReviewDetailScreen,
  Reports: ReportsScreen,
};
