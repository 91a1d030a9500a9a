import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Column } from '@components/atoms/Column';
import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { Section } from '@components/molecules/Section';

function formatAddress({ name, street, postcode, town }) {
  return [name, street, postcode ? `${postcode} ${town}` : town].filter(Boolean).join('\n');
}

export function ContactSection({ customer }) {
  const { t } = useTranslation('customers');
  const details = [
    { icon: faUser, label: t('form.contactName'), text: customer.contactName },
    { icon: faPhone, label: t('form.phone'), text: customer.phone },
    { icon: faEnvelope, label: t('form.email'), text: customer.email },
    { icon: faLocationDot, label: t('detail.address'), text: formatAddress(customer) },
  ].filter(({ text }) => text);

  return (
    <Section isPadded title={t('detail.contact')}>
      {details.map(({ icon, label, text }) => (
        <Row key={label} gap="lg">
          <Icon icon={icon} />
          <Column flex={1}>
            <AppText variant="caption">{label}</AppText>
            <AppText selectable>{text}</AppText>
          </Column>
        </Row>
      ))}
    </Section>
  );
}
