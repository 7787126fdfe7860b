import { useTranslation } from 'react-i18next';

import { useDriverState } from './useDriverState';
import { VehicleForm } from './VehicleForm';
import { QueryPlaceholder, ScreenHeader, ScrollScreen } from '../../components';
import { goBack } from '../../services/navigation';

export function VehicleScreen() {
  const { t } = useTranslation();
  const query = useDriverState();
  const header = <ScreenHeader title={t('driver.vehicle.title')} />;
  if (query.data === undefined) {
    return (
      <ScrollScreen header={header}>
        <QueryPlaceholder query={query} />
      </ScrollScreen>
    );
  }
  return <VehicleForm header={header} driver={query.data} onSaved={goBack} />;
}
