import { Text } from '../../ui/Text.js';
import { useSavedLabel } from '../hooks/useSavedLabel.js';
import { AreaCard } from './AreaCard.js';
import { AreaThumbnail } from './AreaThumbnail.js';
import { DownloadButtons } from './DownloadButtons.js';
import { DownloadProgress } from './DownloadProgress.js';
import { SavedAreaButtons } from './SavedAreaButtons.js';

export function AreaRow({ area, onPress }) {
  const getSavedLabel = useSavedLabel();
  const Buttons = area.download ? DownloadButtons : SavedAreaButtons;

  return (
    <AreaCard
      picture={<AreaThumbnail area={area} />}
      title={area.name}
      actions={<Buttons areas={[area]} />}
      onPress={() => onPress(area)}
    >
      {area.download ? (
        <DownloadProgress area={area} />
      ) : (
        <Text variant="secondary">{getSavedLabel(area.saved)}</Text>
      )}
    </AreaCard>
  );
}
