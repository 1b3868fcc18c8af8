import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FaqEntry, FaqTopic } from '../../content/faq/faq-entry';
import { Icon } from '../../ui/Icon';
import { ListSection } from '../../ui/list';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

function FaqRow({ entry }: { entry: FaqEntry }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}
      >
        <Text color={isExpanded ? 'accent' : 'text'}>{entry.question}</Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
      </Touchable>
      {isExpanded && (
        <Text color="textMuted" style={styles.answer}>
          {entry.answer}
        </Text>
      )}
    </View>
  );
}

export function FaqList({ title, entries }: FaqTopic) {
  return (
    <ListSection title={title}>
      {entries.map((entry) => (
        <FaqRow key={entry.question} entry={entry} />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
    padding: SPACE.lg,
  },
  answer: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
