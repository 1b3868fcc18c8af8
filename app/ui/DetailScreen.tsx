import { useNavigation } from '@react-navigation/native';
import { Screen, type ScreenProps } from './Screen';

/** A screen that was pushed on the stack. */
export function DetailScreen(props: ScreenProps) {
  const navigation = useNavigation();
  return <Screen onBack={navigation.goBack} {...props} />;
}
