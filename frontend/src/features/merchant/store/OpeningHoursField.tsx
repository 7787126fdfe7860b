import type { OpeningHours } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { MINUTES_PER_HOUR, TimeRow } from './TimeRow';
import { CardGroup, ListRow, Toggle } from '../../../components';

const DEFAULT_HOURS: OpeningHours = {
  opensAt: 7 * MINUTES_PER_HOUR,
  closesAt: 21 * MINUTES_PER_HOUR,
};

interface OpeningHoursFieldProps {
  value: OpeningHours | null;
  onChange: (hours: OpeningHours | null) => void;
}

export function OpeningHoursField({ value, onChange }: OpeningHoursFieldProps) {
  const { t } = useTranslation();
  return (
    <CardGroup>
      <ListRow
        title={t('merchant.hours.toggle')}
        subtitle={t(value ? 'merchant.hours.onHint' : 'merchant.hours.offHint')}
        trailing={
          <Toggle
            label={t('merchant.hours.toggle')}
            value={value !== null}
            onChange={(hasHours) => onChange(hasHours ? DEFAULT_HOURS : null)}
            testID="store-has-hours"
          />
        }
      />
      {value && (
        <TimeRow
          label={t('merchant.hours.opensAt')}
          icon="sunny-outline"
          value={value.opensAt}
          onChange={(opensAt) => onChange({ ...value, opensAt })}
          testID="store-opens-at"
        />
      )}
      {value && (
        <TimeRow
          label={t(
            value.closesAt > value.opensAt
              ? 'merchant.hours.closesAt'
              : 'merchant.hours.closesNextDay',
          )}
          icon="moon-outline"
          value={value.closesAt}
          onChange={(closesAt) => onChange({ ...value, closesAt })}
          testID="store-closes-at"
        />
      )}
    </CardGroup>
  );
}
