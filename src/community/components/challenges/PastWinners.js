import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../../ui/SectionTitle.js';
import { Text } from '../../../ui/Text.js';
import { useLiveList } from '../../hooks/useLiveList.js';
import { ListStatus } from '../ListStatus.js';
import { WinnerRow } from './WinnerRow.js';

export function PastWinners() {
  const { t } = useTranslation();
  const list = useLiveList('closedChallenges', {});
  const challenges = list.items.filter(({ winnerPhotoId }) => winnerPhotoId);

  return (
    <>
      <SectionTitle title={t('challenges.pastWinners')} />
      {challenges.map((challenge) => (
        <WinnerRow key={challenge.id} challenge={challenge} />
      ))}
      <ListStatus isCompact list={list} />
      <Text variant="secondary">{t('challenges.winnerRule')}</Text>
    </>
  );
}
