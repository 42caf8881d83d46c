import { isDangerActive } from '@embellie/domain/community/dangers';
import { Card } from '../../../ui/Card.js';
import { Text } from '../../../ui/Text.js';
import { colors } from '../../../ui/theme.js';
import { useDescribeDanger } from '../../hooks/useDescribeDanger.js';
import { useNow } from '../../hooks/useNow.js';
import { usePlaceName } from '../../hooks/usePlaceName.js';
import { cardStyles } from '../cardStyles.js';
import { DangerIcon } from '../dangers/DangerIcon.js';
import { ItemHeading } from '../ItemHeading.js';
import { OwnDangerMenu } from './OwnDangerMenu.js';
import { StateBadge } from './StateBadge.js';

export function OwnDangerCard({ report }) {
  const now = useNow([report.expiresAt]);
  const placeName = usePlaceName(report.placeId);
  const { title, detail } = useDescribeDanger()(report, now);

  return (
    <Card style={cardStyles.card}>
      <ItemHeading
        leading={<DangerIcon type={report.type} />}
        title={placeName}
        detail={[title, detail]}
      >
        <OwnDangerMenu report={report} />
      </ItemHeading>
      {Boolean(report.note) && <Text color={colors.cloud}>{report.note}</Text>}
      <StateBadge item={report} state={isDangerActive(report, now) ? 'active' : 'ended'} />
    </Card>
  );
}
