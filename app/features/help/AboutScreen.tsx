import BookOpen from 'lucide-react-native/icons/book-open';
import { MEDICAL_NOTE } from '../../../core/format/medical-note';
import { REVIEW_NOTE } from '../../content/sources';
import type { MainScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { DetailScreen } from '../../ui/DetailScreen';
import { ListRow, ListSection } from '../../ui/list';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function AboutScreen({ navigation }: MainScreenProps<'About'>) {
  return (
    <DetailScreen
      title="About Morrow"
      subtitle="Morrow reads your nights to help you understand your days."
    >
      <Banner title="Medical note" body={MEDICAL_NOTE} />
      <Section title="What it cannot do">
        <Text>
          Morrow has not been tested in a clinical study. It cannot diagnose a condition, confirm a
          pregnancy or check on a baby. If you feel unwell or are worried, speak to a doctor or
          midwife, whatever your charts show.
        </Text>
      </Section>
      <Section title="Your privacy">
        <Text>
          Your records are encrypted on this phone and backed up to your account, where whoever runs
          the server could read them. There is no advertising and no analytics. You can export or
          delete everything from Settings.
        </Text>
      </Section>
      <Section title="Articles and help">
        <Text>{REVIEW_NOTE}</Text>
        <ListSection>
          <ListRow icon={BookOpen} label="Sources" onPress={() => navigation.navigate('Sources')} />
        </ListSection>
      </Section>
    </DetailScreen>
  );
}
