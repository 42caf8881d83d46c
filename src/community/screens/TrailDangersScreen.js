import { useTranslation } from 'react-i18next';
import { MapCard } from '../../map/MapCard.js';
import { computeFitBounds } from '../../map/regions.js';
import { TrackLayer } from '../../trails/components/TrackLayer.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { ErrorState } from '../../ui/ErrorState.js';
import { Footer } from '../../ui/Footer.js';
import { layout } from '../../ui/layout.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { RefusedDangerCard } from '../components/contributions/RefusedDangerCard.js';
import { DangerCard } from '../components/dangers/DangerCard.js';
import { DangerMarkers } from '../components/dangers/DangerMarkers.js';
import { ReportDangerButton } from '../components/dangers/ReportDangerButton.js';
import { LiveList } from '../components/LiveList.js';
import { usePlaceName } from '../hooks/usePlaceName.js';
import { useRefusedDrafts } from '../hooks/useRefusedDrafts.js';
import { useTrailDangers } from '../hooks/useTrailDangers.js';
import { useTrailTrack } from '../hooks/useTrailTrack.js';

/** Route params: `placeId`. */
export function TrailDangersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const { segments, profile, coordinates, isLoop } = useTrailTrack(placeId);
  const dangers = useTrailDangers(placeId, profile);
  const drafts = useRefusedDrafts('dangerReport', placeId);
  const placeName = usePlaceName(placeId);
  const dangerBounds = dangers.items.length > 0 ? computeFitBounds(dangers.items) : undefined;

  return (
    <Screen
      header={
        <ScreenHeader title={t('dangers.title')} subtitle={placeName} onBack={navigation.goBack} />
      }
      footer={
        <Footer>
          <ReportDangerButton placeId={placeId} style={layout.fill} />
        </Footer>
      }
    >
      <LiveList
        list={dangers}
        renderItem={(danger) => <DangerCard danger={danger} now={dangers.now} />}
        header={
          <>
            {(coordinates ?? dangerBounds) && (
              <MapCard isOutdoor fitCoordinates={coordinates} initialBounds={dangerBounds}>
                {segments && <TrackLayer segments={segments} isLoop={isLoop} />}
                <DangerMarkers dangers={dangers} />
              </MapCard>
            )}
            {drafts.map((draft) => (
              <RefusedDangerCard
                key={draft.id}
                draft={draft}
                title={t('contributions.draft.title')}
              />
            ))}
          </>
        }
        empty={
          dangers.staleSince ? (
            <ErrorState isOffline title={t('dangers.uncheckedTitle')} onRetry={dangers.refetch} />
          ) : (
            drafts.length === 0 && (
              <EmptyState
                icon="check-circle-outline"
                title={t('dangers.emptyTitle')}
                message={t('dangers.emptyMessage')}
              />
            )
          )
        }
      />
    </Screen>
  );
}
