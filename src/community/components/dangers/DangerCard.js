import { millisecondsInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectUid } from '../../../store/sessionSlice.js';
import { Card } from '../../../ui/Card.js';
import { IconText } from '../../../ui/IconText.js';
import { Text } from '../../../ui/Text.js';
import { colors } from '../../../ui/theme.js';
import { useDescribeDanger } from '../../hooks/useDescribeDanger.js';
import { selectBlockedUserIds } from '../../store/contributorSlice.js';
import { cardStyles } from '../cardStyles.js';
import { ContentMenu } from '../ContentMenu.js';
import { OwnDangerMenu } from '../contributions/OwnDangerMenu.js';
import { ItemHeading } from '../ItemHeading.js';
import { ConfirmDangerButton } from './ConfirmDangerButton.js';
import { DangerIcon } from './DangerIcon.js';

/** A blocked author's report stays, as a matter of safety, without its note. */
export function DangerCard({ danger, now }) {
  const { t } = useTranslation();
  const isOwn = useSelector(selectUid) === danger.userId && Boolean(danger.userId);
  const isBlocked = useSelector(selectBlockedUserIds).has(danger.userId);
  const { title, detail } = useDescribeDanger()(danger, now);
  const hourCount = Math.ceil(
    (danger.expiresAt - Math.max(now, danger.createdAt)) / millisecondsInHour,
  );

  return (
    <Card style={cardStyles.card}>
      <ItemHeading leading={<DangerIcon type={danger.type} />} title={title} detail={[detail]}>
        {isOwn ? (
          <OwnDangerMenu report={danger} />
        ) : (
          <ContentMenu targetType="dangerReport" item={danger} style={cardStyles.menu} />
        )}
      </ItemHeading>
      {Boolean(danger.note) && !isBlocked && <Text color={colors.cloud}>{danger.note}</Text>}
      <IconText icon="timer-sand">{t('dangers.expiresIn', { hourCount })}</IconText>
      {!isOwn && <ConfirmDangerButton reportId={danger.id} />}
    </Card>
  );
}
