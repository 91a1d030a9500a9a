import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { Section } from '@components/molecules/Section';
import { useServerData } from '@hooks/useServerData';
import { useSession } from '@hooks/useSession';

export function NewUserSection({ onOpenRoute }) {
  const { t } = useTranslation('auth');
  const { authApi } = useSession();
  const { data: registrationStatus } = useServerData(authApi.getRegistrationStatus);

  return (
    <Section title={t('signIn.newUser')}>
      <ListRow
        title={t('join.link')}
        subtitle={t('join.linkHint')}
        leading={<IconTile icon={faEnvelope} />}
        onPress={() => onOpenRoute('Join')}
      />
      {registrationStatus?.isEnabled && (
        <ListRow
          title={t('register.title')}
          subtitle={t('register.linkHint')}
          leading={<IconTile icon={faSeedling} />}
          onPress={() => onOpenRoute('Register')}
        />
      )}
    </Section>
  );
}
