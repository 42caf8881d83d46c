import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../ui/IconButton.js';
import { colors } from '../../ui/theme.js';
import { cancelDownload, pauseDownload, resumeDownload } from '../store/areaActions.js';

/** Pauses, resumes or cancels the unfinished downloads of `areas` together. */
export function DownloadButtons({ areas }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [{ name, download }] = areas;
  const dispatchForAll = (createAction) => areas.forEach((area) => dispatch(createAction(area)));

  return (
    <>
      {download.status === 'active' ? (
        <IconButton
          icon="pause"
          color={colors.muted}
          accessibilityLabel={t('offline.actions.pause', { name })}
          onPress={() => dispatchForAll(pauseDownload)}
        />
      ) : (
        <IconButton
          icon="play"
          color={colors.link}
          accessibilityLabel={t('offline.actions.resume', { name })}
          onPress={() => dispatchForAll(resumeDownload)}
        />
      )}
      <IconButton
        icon="close"
        color={colors.muted}
        accessibilityLabel={t('offline.actions.cancel', { name })}
        onPress={() => dispatchForAll(cancelDownload)}
      />
    </>
  );
}
