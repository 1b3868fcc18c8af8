import { useNavigation } from '@react-navigation/native';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { ListRow } from '../ui/list';

/** The label does not mention pregnancy, because the row stays on Today after one ends. */
export function WarningSignsRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Stethoscope}
      label="Urgent warning signs"
      onPress={() => navigation.navigate('WarningSigns')}
    />
  );
}
