import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AlertSettingsScreen } from '../features/account/screens/AlertSettingsScreen';
import { ChangePasswordScreen } from '../features/account/screens/ChangePasswordScreen';
import { DeleteAccountScreen } from '../features/account/screens/DeleteAccountScreen';
import { DevicesScreen } from '../features/account/screens/DevicesScreen';
import { EditNameScreen } from '../features/account/screens/EditNameScreen';
import { SeasonSeatsScreen } from '../features/account/screens/SeasonSeatsScreen';
import { VerifySeatsScreen } from '../features/account/screens/VerifySeatsScreen';
import { AlertsScreen } from '../features/alerts/screens/AlertsScreen';
import { BankScreen } from '../features/auth/screens/BankScreen';
import { PhoneVerifyScreen } from '../features/auth/screens/PhoneVerifyScreen';
import { ResetPasswordScreen } from '../features/auth/screens/ResetPasswordScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { GameScreen } from '../features/browse/screens/GameScreen';
import { ListingScreen } from '../features/browse/screens/ListingScreen';
import { TeamScreen } from '../features/catalog/screens/TeamScreen';
import { CheckoutScreen } from '../features/checkout/screens/CheckoutScreen';
import { EarningsScreen } from '../features/earnings/screens/EarningsScreen';
import { OrderScreen } from '../features/orders/screens/OrderScreen';
import { ListMoreScreen } from '../features/selling/screens/ListMoreScreen';
import { PublishedScreen } from '../features/selling/screens/PublishedScreen';
import { SellPriceScreen } from '../features/selling/screens/SellPriceScreen';
import { SellSeatsScreen } from '../features/selling/screens/SellSeatsScreen';
import { FeedbackScreen } from '../features/support/screens/FeedbackScreen';
import { HowItWorksScreen } from '../features/support/screens/HowItWorksScreen';
import { WatchingScreen } from '../features/watches/screens/WatchingScreen';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

export function RootStack() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="Game" component={GameScreen} />
      <Stack.Screen name="Listing" component={ListingScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="Order" component={OrderScreen} />
      <Stack.Screen name="SellSeats" component={SellSeatsScreen} />
      <Stack.Screen name="SellPrice" component={SellPriceScreen} />
      <Stack.Screen name="Published" component={PublishedScreen} />
      <Stack.Screen name="ListMore" component={ListMoreScreen} />
      <Stack.Screen name="Earnings" component={EarningsScreen} />
      <Stack.Screen name="Watching" component={WatchingScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="HowItWorks" component={HowItWorksScreen} />
      <Stack.Screen name="EditName" component={EditNameScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
      <Stack.Screen name="SeasonSeats" component={SeasonSeatsScreen} />
      <Stack.Screen name="VerifySeats" component={VerifySeatsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Group screenOptions={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="PhoneVerify" component={PhoneVerifyScreen} />
        <Stack.Screen name="Bank" component={BankScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
