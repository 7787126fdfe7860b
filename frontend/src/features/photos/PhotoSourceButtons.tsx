import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { pickPhotos, type PhotoSource } from './pickPhotos';
import { Button, Column, Notice, Row } from '../../components';
import { showToast } from '../../services/toast';

interface PhotoSourceButtonsProps {
  maxCount: number;
  onPick: (localUris: string[]) => void;
}

export function PhotoSourceButtons({ maxCount, onPick }: PhotoSourceButtonsProps) {
  const { t } = useTranslation();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function openPicker(source: PhotoSource) {
    try {
      const localUris = await pickPhotos(source, maxCount);
      setIsCameraDenied(localUris === null);
      if (localUris?.length) onPick(localUris);
    } catch {
      showToast(t('photos.pickerFailed'));
    }
  }

  return (
    <Column gap="sm">
      <Row gap="sm">
        {(['camera', 'library'] as const).map((source) => (
          <Button
            key={source}
            isCompact
            variant="outline"
            icon={source === 'camera' ? 'camera-outline' : 'images-outline'}
            label={t(`photos.${source}`)}
            style={styles.button}
            onPress={() => openPicker(source)}
            testID={`photo-${source}`}
          />
        ))}
      </Row>
      {isCameraDenied && (
        <Notice
          message={t('photos.cameraDenied')}
          action={{ label: t('photos.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
