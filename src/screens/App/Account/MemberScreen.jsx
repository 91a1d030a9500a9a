import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Card } from '@components/atoms/Card';
import { AppTextInput } from '@components/molecules/AppTextInput';
import { InputFrame } from '@components/molecules/InputFrame';
import { Notice } from '@components/molecules/Notice';
import { memberSchema } from '@domain/schemas/accountSchemas';
import { parseAttributes } from '@domain/schemas/attributeSchemas';
import { buildMemberUpdate, isLastOwner } from '@domain/team';
import { useAccountApi } from '@hooks/useAccountApi';
import { useForm } from '@hooks/useForm';
import { useIsOwner, useMembership } from '@hooks/useMembership';
import { useRecord, useTable } from '@hooks/useRecords';
import { useServerData } from '@hooks/useServerData';

import { RemoveMemberButton } from './RemoveMemberButton';
import { RoleSection } from './RoleSection';
import { StaffLinkInput } from './StaffLinkInput';
import { StaffRatesCard } from './StaffRatesCard';
import { useCloseScreen } from './useCloseScreen';
import { ConnectionNotice } from '../shared/ConnectionNotice';
import { FormScreen } from '../shared/FormScreen';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';

function MemberForm({ member }) {
  const { t } = useTranslation('account');
  const { listMemberAccounts, updateMember } = useAccountApi();
  const account = useServerData(listMemberAccounts).data?.find(({ id }) => id === member.id);
  const membershipsById = useTable('memberships');
  const isSelf = useMembership().id === member.id;
  const closeScreen = useCloseScreen();
  const form = useForm({
    initialValues: member,
    schema: memberSchema,
    async onSubmit(values, baseValues) {
      await updateMember(member.id, buildMemberUpdate(parseAttributes(memberSchema, values), baseValues));
      closeScreen();
    },
  });
  const staff = useRecord('staff', form.values.staffId);

  return (
    <FormScreen title={member.displayName} subtitle={t(`roles.${member.role}`)} form={form}>
      <ConnectionNotice />
      <Card isPadded>
        <AppTextInput label={t('member.name')} autoCapitalize="words" {...form.getInputProps('displayName')} />
        <StaffLinkInput
          membershipId={member.id}
          onClear={() => form.setFieldValue('staffId', null)}
          {...form.getInputProps('staffId')}
        />
        {account && (
          <InputFrame label={t('member.email')}>
            <AppText selectable>{account.email}</AppText>
          </InputFrame>
        )}
      </Card>
      {staff && <StaffRatesCard staff={staff} />}
      {isLastOwner(membershipsById, member) ? (
        <Notice tone="neutral" icon={faLock} title={t('member.lastOwner')} message={t('member.lastOwnerMessage')} />
      ) : (
        <RoleSection {...form.getInputProps('role')} />
      )}
      {isSelf && form.values.role === 'worker' && <Notice tone="warning" message={t('member.selfDemotion')} />}
      {!isSelf && <RemoveMemberButton member={member} onRemoved={closeScreen} />}
    </FormScreen>
  );
}

export function MemberScreen({ route }) {
  const { t } = useTranslation('more');
  const isOwner = useIsOwner();
  const member = useRecord('memberships', route.params.membershipId);

  if (!isOwner) {
    return <OwnerOnlyScreen title={t('links.Team')} />;
  }
  return member ? <MemberForm member={member} /> : <MissingRecordScreen title={t('links.Team')} />;
}
