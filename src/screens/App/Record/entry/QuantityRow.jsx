import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Icon } from '@components/atoms/Icon';
import { IconButton } from '@components/atoms/IconButton';
import { Touchable } from '@components/atoms/Touchable';
import { useFormatters } from '@context/FormattersContext';
import { usePlatform } from '@context/PlatformContext';
import { stepQuantity } from '@domain/quantities';

import { FigureInputRow } from './FigureInputRow';
import { QuantityOptionsSheet } from './QuantityOptionsSheet';
import { styles } from './QuantityRow.styles';

/** A longer word would break in the column beside the controls. */
const MAX_WRAPPED_WORD_LENGTH = 10;

export function QuantityRow({ workEntry, line, name, form }) {
  const { t } = useTranslation('record');
  const { formatUnit } = useFormatters();
  const { haptics } = usePlatform();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const inputProps = form.getInputProps(line.id);
  // The input's value is ahead of the line while a save is under way, so quick taps each count.
  const quantity = inputProps.error ? line.quantity : (inputProps.value ?? '0');

  function addStep(step) {
    haptics.playImpact();
    form.setInput(line.id, stepQuantity(quantity, step));
  }

  return (
    <FigureInputRow
      label={t('quantities.quantity', { name })}
      unit={formatUnit(line.unit, line.quantity)}
      canWrapTitle={name.split(' ').every((word) => word.length <= MAX_WRAPPED_WORD_LENGTH)}
      leadingButton={
        <IconButton
          icon={faMinus}
          label={t('quantities.decrease', { name })}
          variant="neutral"
          size="large"
          isDisabled={Number(quantity) === 0}
          onPress={() => addStep(-1)}
        />
      }
      trailingButton={
        <IconButton
          icon={faPlus}
          label={t('quantities.increase', { name })}
          variant="tonal"
          size="large"
          onPress={() => addStep(1)}
        />
      }
      {...inputProps}
    >
      <Touchable
        aria-label={t('quantities.options', { name })}
        style={styles.name}
        onPress={() => setAreOptionsOpen(true)}
      >
        <AppText variant="rowTitle" numberOfLines={3}>
          {name}
        </AppText>
        <Icon icon={faChevronDown} size={12} />
      </Touchable>
      {areOptionsOpen && (
        <QuantityOptionsSheet
          workEntry={workEntry}
          line={line}
          name={name}
          onRemoved={() => form.discardInput(line.id)}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </FigureInputRow>
  );
}
