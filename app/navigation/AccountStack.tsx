import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ForgotPasswordScreen } from '../features/account/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../features/account/ResetPasswordScreen';
import { SignInScreen } from '../features/account/SignInScreen';
import { SignUpScreen } from '../features/account/SignUpScreen';
import { VerifyEmailScreen } from '../features/account/VerifyEmailScreen';
import { WelcomeScreen } from '../features/account/WelcomeScreen';
import type { AccountRoutes } from './routes';

const Stack = createNativeStackNavigator<AccountRoutes>();

export function AccountStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
