import { getSubmissionState } from '@embellie/domain/community/submissions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlaceCover } from '../../../places/components/PlaceCover.js';
import { Card } from '../../../ui/Card.js';
import { layout } from '../../../ui/layout.js';
import { TextLink } from '../../../ui/TextLink.js';
import { useOpenContributionForm } from '../../hooks/useContributorAction.js';
import { useItemText } from '../../hooks/useItemText.js';
import { cardStyles } from '../cardStyles.js';
import { ItemHeading } from '../ItemHeading.js';
import { OwnItemMenu } from './OwnItemMenu.js';
import { RejectionDetails } from './RejectionDetails.js';
import { StateBadge } from './StateBadge.js';

export function OwnSubmissionCard({ submission }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCreation } = useItemText();
  const openSubmitPlace = useOpenContributionForm('SubmitPlace');
  const { id, name, category, photoIds, status } = submission;
  const state = getSubmissionState(submission);
  const thumbnailId = status === 'rejected' ? undefined : photoIds[0];

  return (
    <Card style={cardStyles.card}>
      <ItemHeading
        leading={<PlaceCover place={{ id, category, thumbnailId }} style={cardStyles.thumbnail} />}
        title={name}
        detail={[t(`categories.${category}`), formatCreation(submission)]}
      >
        {status !== 'published' && (
          <OwnItemMenu
            targetType="submission"
            item={submission}
            onEdit={status === 'pending' && (() => openSubmitPlace({ submission }))}
          />
        )}
      </ItemHeading>
      <View style={[layout.row, styles.state]}>
        <StateBadge item={submission} state={state} />
        {status === 'published' && (
          <TextLink
            label={t('contributions.openPlace')}
            onPress={() => navigation.navigate('PlaceDetail', { placeId: id })}
          />
        )}
      </View>
      {state === 'rejected' && <RejectionDetails submission={submission} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  state: { justifyContent: 'space-between' },
});
