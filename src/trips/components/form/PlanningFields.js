import { TRIP_RADII_KM } from '@embellie/domain/trip';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CategoryChips } from '../../../explore/components/CategoryChips.js';
import { ListGroup } from '../../../ui/ListGroup.js';
import { ListRow } from '../../../ui/ListRow.js';
import { SegmentedControl } from '../../../ui/SegmentedControl.js';
import { Switch } from '../../../ui/Switch.js';
import { Text } from '../../../ui/Text.js';
import { colors, spacing } from '../../../ui/theme.js';

/** The trip form's inputs to the planner: radius, interests and little-known places. */
export function PlanningFields() {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext();
  const radiusLabel = t('trips.form.radius', { destination: values.destName });

  return (
    <>
      <View style={styles.field}>
        <Text variant="label" color={colors.muted}>
          {radiusLabel}
        </Text>
        <SegmentedControl
          accessibilityLabel={radiusLabel}
          options={TRIP_RADII_KM.map((value) => ({ value, label: t('trips.form.km', { value }) }))}
          value={values.radiusKm}
          onChange={(radiusKm) => setFieldValue('radiusKm', radiusKm)}
        />
      </View>
      <View style={styles.field}>
        <View>
          <Text variant="label" color={colors.muted}>
            {t('trips.form.interests')}
          </Text>
          <Text variant="secondary">{t('trips.form.interestsHint')}</Text>
        </View>
        <CategoryChips
          value={values.categories}
          onChange={(categories) => setFieldValue('categories', categories)}
        />
      </View>
      <ListGroup style={styles.field}>
        <ListRow
          icon="diamond-stone"
          title={t('trips.form.littleKnown')}
          subtitle={t('trips.form.littleKnownHint')}
          trailing={
            <Switch
              accessibilityLabel={t('trips.form.littleKnown')}
              value={values.preferLittleKnown}
              onValueChange={(value) => setFieldValue('preferLittleKnown', value)}
            />
          }
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginTop: spacing.xs },
});
