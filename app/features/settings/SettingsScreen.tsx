import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Upload from 'lucide-react-native/icons/upload';
import { createSettingEdit, getSetting } from '../../../core/facts/settings';
import { listPregnancies } from '../../../core/pregnancy/pregnancy';
import { TemperatureUnitField } from '../../components/TemperatureUnitField';
import { WarningSignsRow } from '../../components/WarningSignsRow';
import { useAppSelector, useFacts, useSaveEdits } from '../../state/hooks';
import { ListRow, ListSection } from '../../ui/list';
import { Screen } from '../../ui/Screen';
import { AccountSection } from './AccountSection';
import { AppLockRow } from './AppLockRow';
import { selectBackupStatus } from './backup-status';
import { TrackingSection } from './TrackingSection';

export function SettingsScreen() {
  const navigation = useNavigation();
  const facts = useFacts();
  const saveEdits = useSaveEdits();
  const backup = useAppSelector(selectBackupStatus);
  return (
    <Screen title="Settings">
      <TrackingSection />
      <TemperatureUnitField
        value={getSetting(facts, 'temperatureUnit')}
        onChange={(unit) => saveEdits([createSettingEdit('temperatureUnit', unit)])}
      />
      <ListSection title="Privacy and data">
        <AppLockRow />
        <ListRow
          icon={backup.icon}
          label="Backup"
          value={backup.title}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon={Download}
          label="Import your history"
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon={Upload}
          label="Export your data"
          onPress={() => navigation.navigate('Export')}
        />
      </ListSection>
      <ListSection title="Support">
        <ListRow
          icon={CircleQuestionMark}
          label="Help and FAQ"
          onPress={() => navigation.navigate('Help')}
        />
        {listPregnancies(facts).length > 0 && <WarningSignsRow />}
        <ListRow icon={Info} label="About Morrow" onPress={() => navigation.navigate('About')} />
      </ListSection>
      <AccountSection />
    </Screen>
  );
}
