import { GPX_MIME_TYPE, writeGpx } from '@embellie/domain/gpx';
import { splitWords } from '@embellie/domain/search/normalize';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CREDIT_URLS } from '../../services/creditUrls.js';
import { useServices } from '../../services/ServicesContext.js';
import { Button } from '../../ui/Button.js';
import { useToast } from '../../ui/ToastProvider.js';

const GPX_TYPE_IDENTIFIER = 'com.topografix.gpx';
const MAX_FILE_NAME_LENGTH = 80;
const COPYRIGHTS = {
  osm: {
    author: 'OpenStreetMap contributors',
    licenseUrl: CREDIT_URLS.openStreetMap,
  },
};

/** Hands the track to the system's share sheet as a GPX file, crediting its `source`. */
export function ExportGpxButton({ name, segments, source }) {
  const { t } = useTranslation();
  const { sharing, errorReporter } = useServices();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function exportTrack() {
    setIsSharing(true);
    try {
      const baseName = splitWords(name).join('-').slice(0, MAX_FILE_NAME_LENGTH) || 'track';
      await sharing.shareTextFile({
        fileName: `${baseName}.gpx`,
        text: writeGpx({ name, segments, copyright: COPYRIGHTS[source] }),
        mimeType: GPX_MIME_TYPE,
        typeIdentifier: GPX_TYPE_IDENTIFIER,
      });
    } catch (error) {
      errorReporter.report(error);
      showToast({ message: t('trails.exportFailed') });
    }
    setIsSharing(false);
  }

  return (
    <Button
      variant="secondary"
      icon="tray-arrow-up"
      label={t('trails.exportGpx')}
      isLoading={isSharing}
      onPress={exportTrack}
    />
  );
}
