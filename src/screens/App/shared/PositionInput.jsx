import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Column } from '@components/atoms/Column';
import { Row } from '@components/atoms/Row';
import { InputFrame } from '@components/molecules/InputFrame';
import { SelectInput } from '@components/molecules/SelectInput';
import { ModalCard } from '@components/organisms/ModalCard';
import { getCloseBounds } from '@domain/mapFocus';
import { usePosition } from '@hooks/usePosition';

import { PositionPicker } from './PositionPicker';
import { StaticMap } from './StaticMap';

const PREVIEW_HEIGHT = 140;

/** A form input whose value is a position, chosen as a pin on the map, or null. */
export function PositionInput({ label, hint, error, value, onChange }) {
  const { t } = useTranslation('map');
  const [isOpen, setIsOpen] = useState(false);
  const positionState = usePosition({ isEnabled: isOpen });
  const [lat, lng] = [value?.lat, value?.lng];
  const previewBounds = useMemo(() => (lat === undefined ? null : getCloseBounds({ lat, lng })), [lat, lng]);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmPosition(position) {
    setIsOpen(false);
    onChange(position);
  }

  return (
    <>
      {value ? (
        <InputFrame label={label} hint={hint} error={error}>
          <Column gap="sm">
            <StaticMap label={label} height={PREVIEW_HEIGHT} focusBounds={previewBounds} pinPosition={value} />
            <Row isWrapping>
              <Button label={t('pin.change')} variant="tonal" size="medium" flex={1} onPress={openPicker} />
              <Button
                label={t('actions.remove')}
                variant="neutral"
                size="medium"
                flex={1}
                onPress={() => onChange(null)}
              />
            </Row>
          </Column>
        </InputFrame>
      ) : (
        <SelectInput
          label={label}
          hint={hint}
          error={error}
          placeholder={t('pin.set')}
          icon={faLocationDot}
          onPress={openPicker}
        />
      )}
      {isOpen && (
        <ModalCard isFullHeight label={label} onClose={() => setIsOpen(false)}>
          <PositionPicker
            title={label}
            value={value}
            positionState={positionState}
            onConfirm={confirmPosition}
            onCancel={() => setIsOpen(false)}
          />
        </ModalCard>
      )}
    </>
  );
}
