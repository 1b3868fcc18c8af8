import { useNavigation } from '@react-navigation/native';
import { REVIEW_NOTE } from '../../content/sources';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** Ends every page of health information. */
export function ReviewNote() {
  const navigation = useNavigation();
  return (
    <Stack align="flex-start">
      <Text variant="small" color="textMuted">
        {REVIEW_NOTE}
      </Text>
      <Button
        variant="secondary"
        size="small"
        label="Sources"
        onPress={() => navigation.navigate('Sources')}
      />
    </Stack>
  );
}
