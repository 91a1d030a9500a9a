import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { Card } from '@components/atoms/Card';
import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { Touchable } from '@components/atoms/Touchable';
import { useFormatters } from '@context/FormattersContext';
import { usePlatform } from '@context/PlatformContext';
import { useStyles } from '@context/ThemeContext';
import { convertToCalendarDate } from '@domain/calendarDates';

import { createStyles } from './InstantInput.styles';

const MIN_WIDTH = 130;

/** "10:17" fits the card in the largest type, and "10:17 AM" does not. */
const MAX_DISPLAY_LENGTH = 5;

/** A large clock time over its date, each with the platform's picker. A null value is the end of an open timer. */
export function InstantInput({ timeLabel, dateLabel, value, isInvalid, onChangeTime, onChangeDate }) {
  const { t } = useTranslation('record');
  const { DateTimePicker } = usePlatform();
  const { formatRelativeDate, formatTime } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles(createStyles);
  const [picker, setPicker] = useState(null);
  const timeText = value ? formatTime(value) : t('timeLine.stillRunning');
  const dateText = value && formatRelativeDate(convertToCalendarDate(value));

  function openPicker(mode, title) {
    setPicker({ mode, title, value: value ? new Date(value) : new Date() });
  }

  function handleConfirm(date) {
    setPicker(null);
    const onChange = picker.mode === 'time' ? onChangeTime : onChangeDate;
    onChange(date);
  }

  return (
    <>
      <Card style={[styles.card, { flexBasis: MIN_WIDTH * fontScale }, isInvalid && styles.invalid]}>
        <Touchable
          aria-label={`${timeLabel}: ${timeText}`}
          style={styles.time}
          onPress={() => openPicker('time', timeLabel)}
        >
          <Row justify="space-between">
            <AppText variant="label" color="onSurfaceVariant">
              {timeLabel}
            </AppText>
            <Icon icon={faClock} color="primary" size={16} />
          </Row>
          <AppText
            variant={timeText.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
            color={value ? 'onSurface' : 'warning'}
          >
            {timeText}
          </AppText>
        </Touchable>
        {value && (
          <Touchable
            aria-label={`${dateLabel}: ${dateText}`}
            style={styles.date}
            onPress={() => openPicker('date', dateLabel)}
          >
            <AppText>{dateText}</AppText>
            <Icon icon={faCalendar} color="primary" size={16} />
          </Touchable>
        )}
      </Card>
      {picker && <DateTimePicker {...picker} onConfirm={handleConfirm} onDismiss={() => setPicker(null)} />}
    </>
  );
}
