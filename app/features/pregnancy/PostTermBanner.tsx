import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { Banner } from '../../ui/Banner';

export function PostTermBanner() {
  const navigation = useNavigation();
  return (
    <Banner
      tone="warning"
      icon={Phone}
      title="Call your midwife or doctor today"
      body="By these dates you have reached 42 weeks, so you need to be checked. If you are no longer pregnant, you can end pregnancy mode whenever you are ready."
      actions={[
        { label: 'End pregnancy mode', onPress: () => navigation.navigate('EndPregnancy') },
        { label: 'Check dates', onPress: () => navigation.navigate('DueDate') },
      ]}
    />
  );
}
