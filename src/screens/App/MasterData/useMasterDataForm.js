import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MASTER_DATA_SCHEMAS } from '@domain/schemas/masterDataSchemas';
import { useForm } from '@hooks/useForm';
import { useRecord } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { createMasterDataRepository } from '@repositories/masterDataRepository';

/** Returns the form of the record that the route's recordId names, or of a new record that starts as emptyValues. */
export function useMasterDataForm(table, emptyValues) {
  const { t } = useTranslation('masterData');
  const navigation = useNavigation();
  const record = useRecord(table, useRoute().params?.recordId);
  const { createRecord, updateRecord } = useRepository(createMasterDataRepository);
  const form = useForm({
    initialValues: record ?? emptyValues,
    schema: MASTER_DATA_SCHEMAS[table],
    async onSubmit(values, baseRecord) {
      await (record ? updateRecord(table, baseRecord, values) : createRecord(table, values));
      navigation.goBack();
    },
  });

  return { form, title: record?.name ?? t(`${table}.add`), isNew: !record };
}
