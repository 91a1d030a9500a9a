import { useTranslation } from 'react-i18next';

import { Row } from '@components/atoms/Row';
import { Notice } from '@components/molecules/Notice';
import { moveEndToNextDay, setClockTime, setDay } from '@domain/manualTimes';

import { InstantInput } from './InstantInput';

/** The start and the end of a time line. Their errors show at once, since a picker has no blur. */
export function SpanInputs({ form: { values, errors, setValues } }) {
  const { t } = useTranslation('record');
  const nextDayAction = { label: t('timeLine.endsNextDay'), onPress: () => setValues(moveEndToNextDay(values)) };

  return (
    <>
      <Row isWrapping gap="md" align="stretch">
        {['startAt', 'endAt'].map((attribute) => (
          <InstantInput
            key={attribute}
            timeLabel={t(`timeLine.${attribute}`)}
            dateLabel={t(`timeLine.${attribute}Day`)}
            value={values[attribute]}
            isInvalid={attribute in errors}
            onChangeTime={(clockTime) => setValues(setClockTime(values, attribute, clockTime))}
            onChangeDate={(day) => setValues(setDay(values, attribute, day))}
          />
        ))}
      </Row>
      {errors.startAt && <Notice tone="error" message={t(errors.startAt)} />}
      {errors.endAt && <Notice tone="error" message={t(errors.endAt)} action={nextDayAction} />}
    </>
  );
}
