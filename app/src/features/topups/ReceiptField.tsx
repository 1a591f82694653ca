import { LIMITS } from '@reseller/core';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { PHOTO_SOURCES, type PickedPhoto, pickPhoto } from '../../device/photo-picker';
import { openSettings } from '../../device/system-settings';
import { t } from '../../i18n/index.ts';
import { Button, makeStyles, Notice, radius, Stack, Text, toastError } from '../../ui/index.ts';

const ICONS = { camera: Camera, library: ImagePlus };

interface ReceiptFieldProps {
  /** The picked photo's address, or empty. */
  uri: string;
  error: string | undefined;
  onPick: (photo: PickedPhoto) => void;
}

export function ReceiptField({ uri, error, onPick }: ReceiptFieldProps) {
  const styles = useStyles();
  const [problem, setProblem] = useState<'denied' | 'tooLarge'>();

  async function pick(source: (typeof PHOTO_SOURCES)[number]) {
    const photo = await pickPhoto(source);
    if (photo === 'cancelled') return;
    if (photo === 'denied') return setProblem('denied');
    if (photo.file.size > LIMITS.imageBytes) return setProblem('tooLarge');
    setProblem(undefined);
    onPick(photo);
  }

  const refusal = problem === 'tooLarge' ? t('topups.receiptTooLarge') : error;
  return (
    <Stack gap="sm">
      <Text variant="caption" strong color="muted">
        {t('topups.receipt')}
      </Text>
      {uri !== '' && (
        <Image source={uri} accessibilityLabel={t('topups.receipt')} contentFit="contain" style={styles.preview} />
      )}
      {PHOTO_SOURCES.map((source) => (
        <Button
          key={source}
          compact
          variant="tinted"
          icon={ICONS[source]}
          label={t(`topups.${source}`)}
          onPress={() => pick(source).catch(toastError)}
        />
      ))}
      {refusal !== undefined && (
        <Text variant="caption" role="alert" color="negative">
          {refusal}
        </Text>
      )}
      {problem === 'denied' && (
        <Notice
          tone="warning"
          text={t('topups.photoDenied')}
          action={openSettings && { label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  preview: { height: 160, borderRadius: radius.picture, backgroundColor: colors.wash },
}));
