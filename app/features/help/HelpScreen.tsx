import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { formatCount } from '../../../core/format/text';
import { FAQ_TOPICS, searchFaq } from '../../content/faq/faq';
import { DetailScreen } from '../../ui/DetailScreen';
import { EmptyState } from '../../ui/EmptyState';
import { TextField } from '../../ui/TextField';
import { FaqList } from './FaqList';

const MAX_QUERY_LENGTH = 200;

export function HelpScreen() {
  const [query, setQuery] = useState('');
  const results = query.trim() === '' ? null : searchFaq(query);
  return (
    <DetailScreen title="Help">
      <TextField
        label="Search help"
        placeholder="Try “night shifts” or “privacy”"
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        clearButtonMode="while-editing"
        enterKeyHint="search"
      />
      {results === null && FAQ_TOPICS.map((topic) => <FaqList key={topic.title} {...topic} />)}
      {results !== null && results.length > 0 && (
        <FaqList title={formatCount(results.length, 'answer')} entries={results} />
      )}
      {results?.length === 0 && (
        <EmptyState
          icon={Search}
          title="No answers found"
          body="Try a different word. For a question about your health, ask a doctor, midwife or pharmacist."
          action={{
            label: 'Show all questions',
            variant: 'secondary',
            onPress: () => setQuery(''),
          }}
        />
      )}
    </DetailScreen>
  );
}
