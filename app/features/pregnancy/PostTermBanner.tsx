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
      body="By these dates you have reached 42 weeks, so you and your baby need to be checked."
      actions={[
        {
          label: 'I’m no longer pregnant',
          variant: 'plain',
          onPress: () => navigation.navigate('EndPregnancy'),
        },
      ]}
    />
  );
}
