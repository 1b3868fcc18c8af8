import { useWindowDimensions } from 'react-native';
import type { AccountScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../state/hooks';
import { selectSignOutNotice } from '../../state/selectors';
import type { SignOutNotice } from '../../state/session/session-slice';
import { Banner, type BannerProps } from '../../ui/Banner';
import { BrandMark } from '../../ui/BrandMark';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const MAX_MARK_SIZE = 230;

const SIGN_OUT_BANNERS: Record<SignOutNotice, BannerProps> = {
  session_revoked: {
    title: 'Please sign in again',
    body: 'Your data is still on this phone, and opens when you sign in.',
  },
  account_deleted: {
    title: 'Your account has been deleted',
    body: 'Your data has been erased from this phone and from our server.',
  },
  deletion_pending: {
    title: 'Your data has been erased from this phone',
    body: 'Your account will be deleted from our server as soon as Morrow is online. Keep the app installed until then.',
  },
  deletion_refused: {
    tone: 'warning',
    title: 'Your account has not been deleted yet',
    body: 'This phone was signed out before the request arrived. Sign in and delete it again.',
  },
};

export function WelcomeScreen({ navigation }: AccountScreenProps<'Welcome'>) {
  const notice = useAppSelector(selectSignOutNotice);
  const { height } = useWindowDimensions();
  return (
    <Screen
      footer={
        <>
          <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
          <Button variant="plain" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        </>
      }
    >
      {notice && <Banner {...SIGN_OUT_BANNERS[notice]} />}
      <Stack gap="xxl" align="center" justify="center" style={{ flexGrow: 1 }}>
        <BrandMark size={Math.min(MAX_MARK_SIZE, height / 3.5)} />
        <Stack style={{ alignSelf: 'stretch' }}>
          <Text role="heading" variant="hero" align="center">
            Morrow
          </Text>
          <Text variant="heading" align="center">
            Wear it at night.{'\n'}Know more each morning.
          </Text>
          <Text color="textMuted" align="center">
            Your fertile days, your cycle and your pregnancy, with no ads and no analytics.
          </Text>
        </Stack>
      </Stack>
    </Screen>
  );
}
