import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ForgotPasswordScreen } from '../features/welcome/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../features/welcome/ResetPasswordScreen';
import { SignInScreen } from '../features/welcome/SignInScreen';
import { SignUpScreen } from '../features/welcome/SignUpScreen';
import { VerifyEmailScreen } from '../features/welcome/VerifyEmailScreen';
import { WelcomeScreen } from '../features/welcome/WelcomeScreen';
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
