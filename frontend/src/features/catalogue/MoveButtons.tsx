import { useTranslation } from 'react-i18next';

import type { MoveDirection } from './productMutations';
import { IconButton, Row } from '../../components';

interface MoveButtonsProps {
  name: string;
  isFirst: boolean;
  isLast: boolean;
  onMove: (direction: MoveDirection) => void;
}

export function MoveButtons({ name, isFirst, isLast, onMove }: MoveButtonsProps) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        icon="arrow-up"
        variant="tonal"
        label={t('catalogue.moveUp', { name })}
        disabled={isFirst}
        onPress={() => onMove('up')}
        testID="move-up"
      />
      <IconButton
        icon="arrow-down"
        variant="tonal"
        label={t('catalogue.moveDown', { name })}
        disabled={isLast}
        onPress={() => onMove('down')}
        testID="move-down"
      />
    </Row>
  );
}
