import { faHandshake } from '@fortawesome/free-solid-svg-icons/faHandshake';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@components/atoms/Avatar';
import { Card } from '@components/atoms/Card';
import { ListRow } from '@components/molecules/ListRow';
import { invitationAcceptanceSchema } from '@domain/schemas/accountSchemas';
import { useForm } from '@hooks/useForm';

import { AccountPasswordInput } from './AccountPasswordInput';
import { StepScreen } from './StepScreen';

export function AcceptInvitationStep({ invitation, onSubmit, ...stepProps }) {
  const { t } = useTranslation('auth');
  const form = useForm({ initialValues: { password: '' }, schema: invitationAcceptanceSchema, onSubmit });
  const { companyName, displayName, role, hasAccount } = invitation;

  return (
    <StepScreen
      hasDiscardGuard
      form={form}
      icon={faHandshake}
      heading={t('join.welcome', { displayName })}
      message={t('join.welcomeMessage')}
      submitLabel={t('join.submit')}
      {...stepProps}
    >
      <Card>
        <ListRow
          title={companyName}
          subtitle={t('join.role', { role: t(`roles.${role}`) })}
          leading={<Avatar name={companyName} tone="primary" />}
        />
      </Card>
      <AccountPasswordInput
        hasAccount={hasAccount}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        {...form.getInputProps('password')}
      />
    </StepScreen>
  );
}
