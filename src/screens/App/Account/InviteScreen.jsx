import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { AppTextInput } from '@components/molecules/AppTextInput';
import { EmailInput } from '@components/molecules/EmailInput';
import { Section } from '@components/molecules/Section';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { invitationSchema } from '@domain/schemas/accountSchemas';
import { parseAttributes } from '@domain/schemas/attributeSchemas';
import { findStaffByName, listLinkableStaff, NEW_STAFF_ID } from '@domain/team';
import { useAccountApi } from '@hooks/useAccountApi';
import { showToast } from '@hooks/useAction';
import { useForm } from '@hooks/useForm';
import { useTable } from '@hooks/useRecords';
import { LANGUAGE_NAMES } from '@i18n/i18n';

import { RoleSection } from './RoleSection';
import { StaffLinkInput } from './StaffLinkInput';
import { useCloseScreen } from './useCloseScreen';
import { ConnectionNotice } from '../shared/ConnectionNotice';
import { OwnerFormScreen } from '../shared/OwnerFormScreen';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export function InviteScreen() {
  const { t, i18n } = useTranslation('account');
  const { createInvitation } = useAccountApi();
  const staffById = useTable('staff');
  const membershipsById = useTable('memberships');
  const closeScreen = useCloseScreen();
  const [isStaffChosen, setIsStaffChosen] = useState(false);
  const form = useForm({
    initialValues: { email: '', displayName: '', role: 'worker', staffId: null, language: i18n.language },
    schema: invitationSchema,
    async onSubmit(values) {
      const invitation = parseAttributes(invitationSchema, values);
      await createInvitation(invitation);
      showToast(t('invite.sent', { email: invitation.email }));
      closeScreen();
    },
  });

  /** The name follows the staff record until the user types another. */
  function selectStaff(staffId) {
    const { values } = form;
    const staff = staffById.get(staffId);
    const isNameTyped = values.displayName !== '' && values.displayName !== staffById.get(values.staffId)?.name;
    const displayName = isNameTyped ? values.displayName : (staff?.name ?? '');
    setIsStaffChosen(true);
    form.setValues({ ...values, staffId: staff?.id ?? null, displayName });
  }

  /** Typing an employee's name links their staff record, because a second one would have no rates. */
  function changeName(displayName) {
    const { values } = form;
    const namedStaff = findStaffByName(listLinkableStaff(staffById, membershipsById), displayName);
    form.setValues({ ...values, displayName, staffId: isStaffChosen ? values.staffId : (namedStaff?.id ?? null) });
  }

  return (
    <OwnerFormScreen title={t('invite.title')} form={form} submitLabel={t('invite.submit')}>
      <ConnectionNotice />
      <Card isPadded>
        <EmailInput
          label={t('auth:signIn.email')}
          hint={t('invite.emailHint')}
          autoComplete="off"
          {...form.getInputProps('email')}
        />
        <AppTextInput
          label={t('member.name')}
          autoCapitalize="words"
          {...form.getInputProps('displayName')}
          onChange={changeName}
        />
        <StaffLinkInput value={form.values.staffId ?? NEW_STAFF_ID} onChange={selectStaff} />
      </Card>
      <RoleSection {...form.getInputProps('role')} />
      <Section isPadded title={t('invite.language')}>
        <SegmentedControl label={t('invite.language')} options={LANGUAGE_OPTIONS} {...form.getInputProps('language')} />
      </Section>
    </OwnerFormScreen>
  );
}
