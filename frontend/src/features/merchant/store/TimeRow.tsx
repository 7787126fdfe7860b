import { range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Chip, ListRow, Row, Sheet, type IconName } from '../../../components';
import { FieldGroup } from '../FieldGroup';

export const MINUTES_PER_HOUR = 60;
const HOUR_OPTIONS = range(24);
const MINUTE_OPTIONS = range(0, MINUTES_PER_HOUR, 15);

function padTimePart(value: number): string {
  return String(value).padStart(2, '0');
}

interface TimePartGridProps {
  label: string;
  options: number[];
  value: number;
  onChange: (value: number) => void;
}

function TimePartGrid({ label, options, value, onChange }: TimePartGridProps) {
  return (
    <FieldGroup label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            label={padTimePart(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
            style={styles.option}
          />
        ))}
      </Row>
    </FieldGroup>
  );
}

interface TimeRowProps {
  label: string;
  icon: IconName;
  /** Minutes after midnight. */
  value: number;
  onChange: (minuteOfDay: number) => void;
  testID: string;
}

/** A time of day, with a sheet that changes it. */
export function TimeRow({ label, icon, value, onChange, testID }: TimeRowProps) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const hour = Math.floor(value / MINUTES_PER_HOUR);
  const minute = value % MINUTES_PER_HOUR;
  const title = `${label} ${padTimePart(hour)}:${padTimePart(minute)}`;
  return (
    <>
      <ListRow icon={icon} title={title} onPress={() => setIsPicking(true)} testID={testID} />
      <Sheet isVisible={isPicking} title={title} onClose={() => setIsPicking(false)}>
        <TimePartGrid
          label={t('merchant.hours.hour')}
          options={HOUR_OPTIONS}
          value={hour}
          onChange={(nextHour) => onChange(nextHour * MINUTES_PER_HOUR + minute)}
        />
        <TimePartGrid
          label={t('merchant.hours.minute')}
          options={MINUTE_OPTIONS}
          value={minute}
          onChange={(nextMinute) => onChange(hour * MINUTES_PER_HOUR + nextMinute)}
        />
        <Button label={t('common.done')} onPress={() => setIsPicking(false)} testID="time-done" />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ option: { width: '25%', paddingHorizontal: 2 } });
