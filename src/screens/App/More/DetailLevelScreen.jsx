import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Card } from '@components/atoms/Card';
import { ChoiceRow } from '@components/molecules/ChoiceRow';
import { Notice } from '@components/molecules/Notice';
import { Screen } from '@components/organisms/Screen';
import { useConfirmation } from '@context/ConfirmationContext';
import { DETAIL_LEVELS, listDroppedSections } from '@domain/detailLevels';
import { useAction } from '@hooks/useAction';
import { useIsOwner } from '@hooks/useMembership';
import { useCompany } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { createCompanyRepository } from '@repositories/companyRepository';
import { sizes } from '@themes/layout';

import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';

export function DetailLevelScreen() {
  const { t } = useTranslation('more');
  const isOwner = useIsOwner();
  const company = useCompany();
  const { updateCompany } = useRepository(createCompanyRepository);
  const requestConfirmation = useConfirmation();
  const runAction = useAction();

  function confirmDroppedSections(sections) {
    return requestConfirmation({
      title: t('detailLevel.lowerTitle'),
      message: t('detailLevel.lowerMessage'),
      listItems: sections.map((section) => t(`detailLevel.dropped.${section}`)),
      confirmLabel: t('detailLevel.lowerConfirm'),
    });
  }

  async function selectLevel(detailLevel) {
    const droppedSections = listDroppedSections(company.detailLevel, detailLevel);
    if (droppedSections.length === 0 || (await confirmDroppedSections(droppedSections))) {
      await runAction(() => updateCompany(company, { detailLevel }));
    }
  }

  if (!isOwner) {
    return <OwnerOnlyScreen title={t('links.DetailLevel')} />;
  }
  return (
    <Screen title={t('links.DetailLevel')} maxWidth={sizes.formWidth}>
      <AppText color="onSurfaceVariant">{t('detailLevel.intro')}</AppText>
      <Card role="radiogroup">
        {DETAIL_LEVELS.map((detailLevel) => (
          <ChoiceRow
            key={detailLevel}
            title={t(`detailLevel.${detailLevel}.title`)}
            subtitle={t(`detailLevel.${detailLevel}.description`)}
            isChecked={detailLevel === company.detailLevel}
            onPress={() => selectLevel(detailLevel)}
          />
        ))}
      </Card>
      <Notice tone="neutral" message={t('detailLevel.hiddenData')} />
    </Screen>
  );
}
