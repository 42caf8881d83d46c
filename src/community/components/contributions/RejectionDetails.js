import { canAppeal } from '@embellie/domain/community/submissions';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { PlaceRow } from '../../../places/components/PlaceRow.js';
import { useOpenPlace } from '../../../places/hooks/useOpenPlace.js';
import { useGetPlaceQuery } from '../../../places/services/placesApi.js';
import { useServices } from '../../../services/ServicesContext.js';
import { Text } from '../../../ui/Text.js';
import { colors } from '../../../ui/theme.js';
import { AppealButton } from './AppealButton.js';

/** Why a `submission` was rejected, and what the user can do about it. */
export function RejectionDetails({ submission }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const openPlace = useOpenPlace();
  const { rejectionCause, aiReason, moderatorNote, duplicatePlaceId } = submission;
  const { currentData: duplicate } = useGetPlaceQuery(duplicatePlaceId ?? skipToken);
  const reason = { ai: aiReason, moderator: moderatorNote }[rejectionCause];

  return (
    <>
      <Text color={colors.cloud}>{reason || t(`contributions.rejections.${rejectionCause}`)}</Text>
      {duplicate && <PlaceRow place={duplicate} coverSize={56} onPress={openPlace} />}
      {canAppeal(submission, clock.now()) && <AppealButton submission={submission} />}
    </>
  );
}
