import { useNavigation } from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { ListRow, ListSection } from '../../ui/list';

/** Does not mention pregnancy, because it stays on Today after one ends. */
export function WarningSignsLink() {
  const navigation = useNavigation();
  return (
    <ListSection>
      <ListRow
        icon={Stethoscope}
        label="Urgent warning signs"
        onPress={() => navigation.navigate('WarningSigns')}
      />
    </ListSection>
  );
}
