import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FormattersContext } from '@context/FormattersContext';
import { usePlatform } from '@context/PlatformContext';
import { createFormatters } from '@i18n/formatters';
import { resolveLocale } from '@i18n/i18n';

export function FormattersProvider({ currency, today, children }) {
  const { t, i18n } = useTranslation();
  const { getLanguageTags } = usePlatform();
  const locale = resolveLocale(i18n.language, getLanguageTags());
  const formatters = useMemo(() => createFormatters({ locale, currency, t, today }), [locale, currency, t, today]);

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
