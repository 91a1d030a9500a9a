import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Logo } from '@components/atoms/Logo';
import { useStyles, useTheme } from '@context/ThemeContext';
import { useAction } from '@hooks/useAction';
import { useSession } from '@hooks/useSession';

import { WelcomeArtwork } from './WelcomeArtwork';
import { createStyles } from './WelcomeScreen.styles';

export function WelcomeScreen({ navigation }) {
  const { t, i18n } = useTranslation('auth');
  const { isWideLayout } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { enterSample } = useSession();
  const runAction = useAction();
  const [isEnteringSample, setIsEnteringSample] = useState(false);

  async function handleTrySample() {
    setIsEnteringSample(true);
    await runAction(() => enterSample(i18n.language));
    setIsEnteringSample(false);
  }

  return (
    <ScrollView bounces={false} contentContainerStyle={[styles.screen, isWideLayout && styles.wideScreen]}>
      <View style={[styles.hero, isWideLayout && styles.wideHero, { paddingTop: insets.top }]}>
        <WelcomeArtwork style={styles.artwork} />
        <View style={[styles.introduction, isWideLayout && styles.wideIntroduction]}>
          <Logo size={56} />
          <AppText role="heading" variant="display" color="onBrand" style={styles.name}>
            {t('appName')}
          </AppText>
          <AppText color="onBrandVariant" style={styles.tagline}>
            {t('welcome.tagline')}
          </AppText>
        </View>
      </View>
      <View style={[styles.actions, isWideLayout && styles.wideActions, { marginBottom: insets.bottom }]}>
        <Button label={t('signIn.title')} onPress={() => navigation.navigate('SignIn')} />
        <Button label={t('welcome.trySample')} variant="tonal" isLoading={isEnteringSample} onPress={handleTrySample} />
        <AppText variant="caption" align="center">
          {t('welcome.sampleNote')}
        </AppText>
      </View>
    </ScrollView>
  );
}
