import { useState } from 'react';
import { Linking } from 'react-native';
import { REVIEW_NOTE, SOURCE_GROUPS } from '../../content/sources';
import { DetailScreen } from '../../ui/DetailScreen';
import { ListRow, ListSection } from '../../ui/list';
import { Sheet } from '../../ui/Sheet';
import { SecondaryText, Text } from '../../ui/Text';

export function SourcesScreen() {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <DetailScreen
      title="Sources"
      subtitle="The pregnancy articles and warning signs draw on these pages. Each opens in your browser."
    >
      {SOURCE_GROUPS.map(({ topic, sources }) => (
        <ListSection key={topic} title={topic}>
          {sources.map(({ publisher, title, url }) => (
            <ListRow
              key={url}
              label={title}
              description={publisher}
              onPress={() => Linking.openURL(url).catch(() => setFailedUrl(url))}
            />
          ))}
        </ListSection>
      ))}
      <SecondaryText>{`None of these publishers endorses Morrow. ${REVIEW_NOTE}`}</SecondaryText>
      {failedUrl !== null && (
        <Sheet title="Your browser didn’t open" onClose={() => setFailedUrl(null)}>
          <Text color="textMuted">You can copy the address instead.</Text>
          <Text selectable>{failedUrl}</Text>
        </Sheet>
      )}
    </DetailScreen>
  );
}
