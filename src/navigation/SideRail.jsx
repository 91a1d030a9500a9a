import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { Badge } from '@components/atoms/Badge';
import { Icon } from '@components/atoms/Icon';
import { Logo } from '@components/atoms/Logo';
import { Row } from '@components/atoms/Row';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@context/ThemeContext';
import { getTabName } from '@hooks/useOpenScreen';
import { useCompany } from '@hooks/useRecords';
import { SyncStatusPill } from '@screens/App/shared/SyncStatusPill';

import { createStyles } from './SideRail.styles';
import { TimerBarSlot } from './TimerBarSlot';
import { useTabItems } from './useTabItems';

export function SideRail({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const company = useCompany();
  const tabItems = useTabItems({ state, navigation });
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function openSyncStatus() {
    navigation.navigate(getTabName('More'), { screen: 'SyncStatus', initial: false, pop: true });
  }

  return (
    <View
      style={[styles.rail, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      onLayout={() => reportHeight(0)}
    >
      <Row gap="md" style={styles.brand}>
        <Logo size={36} />
        <AppText variant="title" color="onBrand">
          {t('appName')}
        </AppText>
      </Row>
      <ScrollView role="tablist" contentContainerStyle={styles.tabs}>
        {tabItems.map(({ label, icon, isSelected, badgeCount, onPress }) => {
          const color = isSelected ? 'onBrand' : 'onBrandVariant';
          return (
            <Touchable
              key={label}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              style={[styles.tab, isSelected && styles.selectedTab]}
              onPress={onPress}
            >
              <Icon icon={icon} color={color} />
              <AppText variant="rowTitle" color={color} style={styles.label}>
                {label}
              </AppText>
              <Badge count={badgeCount} />
            </Touchable>
          );
        })}
      </ScrollView>
      <TimerBarSlot state={state} navigation={navigation} />
      <View style={styles.footer}>
        <AppText variant="caption" color="onBrandVariant" numberOfLines={2}>
          {company.name}
        </AppText>
        <SyncStatusPill idleTone="brand" onPress={openSyncStatus} />
      </View>
    </View>
  );
}
