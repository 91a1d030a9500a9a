import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { AppTextInput } from '@components/molecules/AppTextInput';
import { Notice } from '@components/molecules/Notice';
import { useFormatters } from '@context/FormattersContext';
import { UNITS } from '@domain/quantities';
import { PRODUCT_KINDS } from '@domain/schemas/masterDataSchemas';

import { FixedChoiceInput } from './FixedChoiceInput';
import { MasterDataFormScreen } from './MasterDataFormScreen';
import { RatesSection } from './RatesSection';
import { useMasterDataForm } from './useMasterDataForm';

const EMPTY_PRODUCT = { name: '', kind: 'consumable', unit: 'l', salePrice: null, purchasePrice: null };

export function ProductEditScreen() {
  const { t } = useTranslation('masterData');
  const { formatUnit } = useFormatters();
  const { form, title, isNew } = useMasterDataForm('products', EMPTY_PRODUCT);

  return (
    <MasterDataFormScreen title={title} form={form} isNew={isNew}>
      <Card isPadded>
        <AppTextInput label={t('inputs.name')} {...form.getInputProps('name')} />
        <FixedChoiceInput
          label={t('inputs.kind')}
          options={PRODUCT_KINDS.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }))}
          isFixed={!isNew}
          {...form.getInputProps('kind')}
        />
        <FixedChoiceInput
          label={t('inputs.unit')}
          options={UNITS.map((unit) => ({ value: unit, label: formatUnit(unit, 1) }))}
          isFixed={!isNew}
          {...form.getInputProps('unit')}
        />
      </Card>
      {form.values.kind === 'consumable' ? (
        <RatesSection form={form} attributeNames={['salePrice', 'purchasePrice']} unit={form.values.unit} />
      ) : (
        <Notice tone="neutral" message={t('productionPricing')} />
      )}
    </MasterDataFormScreen>
  );
}
