import { ITEM_SOURCES } from '@embellie/domain/checklist';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../store/useIsOnline.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { ErrorState } from '../../ui/ErrorState.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { ForecastStatus } from '../../weather/components/ForecastStatus.js';
import { WeatherCredit } from '../../weather/components/WeatherCredit.js';
import { useChecklist } from '../hooks/useChecklist.js';
import { AddItemFooter } from './AddItemFooter.js';
import { ChecklistGroup } from './ChecklistGroup.js';
import { ProgressCard } from './ProgressCard.js';

/** The screen of a trip's or a place's checklist. `children` go below its groups. */
export function ChecklistPage({
  checklistId,
  suggestions,
  forecast,
  subtitle,
  cover,
  detail,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { items, pull } = useChecklist(checklistId, suggestions);

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          title={t('checklists.title')}
          subtitle={subtitle}
          onBack={navigation.goBack}
        />
      }
      footer={<AddItemFooter checklistId={checklistId} />}
    >
      {items.length > 0 && <ProgressCard items={items} cover={cover} detail={detail} />}
      {!isOnline && <OfflineNotice message={t('checklists.offline')} />}
      {isOnline && pull.isError && (
        <ErrorState
          isCompact
          title={t('checklists.syncFailed')}
          message=""
          onRetry={pull.refetch}
        />
      )}
      <ForecastStatus forecast={forecast} />
      {items.length === 0 && (
        <EmptyState
          icon="bag-personal-outline"
          title={t('checklists.empty.title')}
          message={t('checklists.empty.message')}
        />
      )}
      {ITEM_SOURCES.map((source) => (
        <ChecklistGroup
          key={source}
          checklistId={checklistId}
          title={t(`checklists.groups.${source}`)}
          items={items.filter((item) => item.source === source)}
        />
      ))}
      {children}
      {forecast.days.length > 0 && <WeatherCredit />}
    </Screen>
  );
}
