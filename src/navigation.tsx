import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';

import TabBar from './components/tab-bar';
import type {StackRoutes, TabRoutes} from './routes';
import Categories from './screens/categories/categories';
import CategoryRoute from './screens/categories/category-route';
import Chat from './screens/chat/chat';
import Pending from './screens/chat/pending';
import Editor from './screens/editor/editor';
import Dashboard from './screens/money/dashboard/dashboard';
import MoneySearch from './screens/money/search/money-search';
import SubscriptionForm from './screens/money/subscriptions/subscription-form';
import Subscriptions from './screens/money/subscriptions/subscriptions';
import WalletForm from './screens/money/wallets/wallet-form';
import Wallets from './screens/money/wallets/wallets';
import Settings from './screens/settings/settings';
import Timers from './screens/timers/timers';
import Catalogue from './screens/training/catalogue';
import RoutineForm from './screens/training/routine-form';
import Routines from './screens/training/routines';
import JobForm from './screens/work/job-form';
import JobPayment from './screens/work/job-payment';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

// Each screen draws its own app bar.
const OPTIONS = {headerShown: false};

const TabScreens = () => (
  <Tabs.Navigator
    screenOptions={OPTIONS}
    tabBar={props => <TabBar {...props} />}>
    <Tabs.Screen name="Chat" component={Chat} />
    <Tabs.Screen name="Categories" component={Categories} />
    <Tabs.Screen name="Money" component={Dashboard} />
    <Tabs.Screen name="Timers" component={Timers} />
  </Tabs.Navigator>
);

const Navigation = () => (
  <Stack.Navigator screenOptions={OPTIONS}>
    <Stack.Screen name="Tabs" component={TabScreens} />
    <Stack.Screen name="Pending" component={Pending} />
    <Stack.Screen name="Editor" component={Editor} />
    <Stack.Screen name="CategoryList" component={CategoryRoute} />
    <Stack.Screen name="Wallets" component={Wallets} />
    <Stack.Screen name="WalletForm" component={WalletForm} />
    <Stack.Screen name="Subscriptions" component={Subscriptions} />
    <Stack.Screen name="SubscriptionForm" component={SubscriptionForm} />
    <Stack.Screen name="MoneySearch" component={MoneySearch} />
    <Stack.Screen name="Catalogue" component={Catalogue} />
    <Stack.Screen name="Routines" component={Routines} />
    <Stack.Screen name="RoutineForm" component={RoutineForm} />
    <Stack.Screen name="JobForm" component={JobForm} />
    <Stack.Screen name="JobPayment" component={JobPayment} />
    <Stack.Screen name="Settings" component={Settings} />
  </Stack.Navigator>
);

export default Navigation;
