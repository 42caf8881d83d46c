import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext.js';
import { useToast } from '../../ui/ToastProvider.js';

/** Takes or chooses photos, and passes them to `onPick` as `[{ id, isLocal }]`. */
export function usePhotoPicker(onPick) {
  const { t } = useTranslation();
  const { picker, linking, errorReporter } = useServices();
  const showToast = useToast();
  const [isPicking, setIsPicking] = useState(false);

  async function pickPhotos(pickPhotoIds) {
    setIsPicking(true);
    try {
      onPick((await pickPhotoIds()).map((id) => ({ id, isLocal: true })));
    } catch (error) {
      errorReporter.report(error);
      showToast({ message: t('photos.unreadable') });
    }
    setIsPicking(false);
  }

  async function takePhoto() {
    if (await picker.requestCameraPermission()) return pickPhotos(picker.takePhoto);
    return showToast({
      message: t('photos.cameraDenied'),
      actionLabel: t('photos.openSettings'),
      onAction: () => linking.openSettings().catch(errorReporter.report),
    });
  }

  return {
    isPicking,
    takePhoto,
    choosePhotos: (maxCount) => pickPhotos(() => picker.choosePhotos(maxCount)),
  };
}
