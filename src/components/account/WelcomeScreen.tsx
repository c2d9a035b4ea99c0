import { StyleSheet, View } from 'react-native';
import { useTexts } from '@/contexts/TextsContext';
import { useSignIn } from '@/hooks/useAccountActions';
import { anyTripRunning, useOpenTripStore } from '@/stores/openTripStore';
import { space } from '@/theme';
import { Button, Label, Mark, Notice, Screen } from '../ui';
import { EndingNotice } from './EndingNotice';

export function WelcomeScreen() {
  const { t } = useTexts();
  const signIn = useSignIn();
  const recording = useOpenTripStore(anyTripRunning);
  const footer = (
    <>
      <Button
        size="large"
        label={t('account.signIn.action')}
        busy={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
      <Label variant="small" ink="quietInk" centred>
        {t('account.signIn.hint')}
      </Label>
    </>
  );
  return (
    <Screen first title={t('common.appName')} footer={footer}>
      <EndingNotice />
      {recording && <Notice text={t('account.signIn.stillRecording')} />}
      <View style={styles.welcome}>
        <Mark size={2 * space.vast} />
        <Label variant="headline" centred>
          {t('account.signIn.headline')}
        </Label>
        <Label ink="quietInk" centred>
          {t('account.signIn.pitch')}
        </Label>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.normal },
});
