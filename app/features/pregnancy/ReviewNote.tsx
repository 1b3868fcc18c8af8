import { useNavigation } from '@react-navigation/native';
import { REVIEW_NOTE } from '../../content/sources';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { SecondaryText } from '../../ui/Text';

/** Ends every page of health information. */
export function ReviewNote() {
  const navigation = useNavigation();
  return (
    <Stack align="flex-start">
      <SecondaryText>{REVIEW_NOTE}</SecondaryText>
      <Button
        variant="secondary"
        size="small"
        label="Sources"
        onPress={() => navigation.navigate('Sources')}
      />
    </Stack>
  );
}
