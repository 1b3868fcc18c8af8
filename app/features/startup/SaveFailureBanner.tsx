import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { saveFailureDismissed, type SaveFailure } from '../../state/facts/save-failure-slice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectSaveFailure } from '../../state/selectors';
import { Banner } from '../../ui/Banner';
import { SPACE } from '../../ui/theme';

const EXPLANATIONS: Record<SaveFailure, string> = {
  future_date: 'You can only log today or an earlier day.',
  invalid_value: 'One of the values is out of range. Check it and try again.',
  write_failed: 'Your phone may be out of space. Free some, then try again.',
};

/** Shows a failed save from any screen. */
export function SaveFailureBanner() {
  const dispatch = useAppDispatch();
  const failure = useAppSelector(selectSaveFailure);
  const insets = useSafeAreaInsets();
  if (!failure) return null;
  return (
    <View style={[styles.overlay, { top: insets.top + SPACE.sm }]}>
      <Banner
        tone="error"
        title="That was not saved"
        body={EXPLANATIONS[failure]}
        onDismiss={() => dispatch(saveFailureDismissed())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: SPACE.md, right: SPACE.md },
});
