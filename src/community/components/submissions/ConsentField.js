import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/Card.js';
import { CheckboxRow } from '../../../ui/CheckboxRow.js';
import { IconText } from '../../../ui/IconText.js';
import { Text } from '../../../ui/Text.js';
import { colors, spacing } from '../../../ui/theme.js';
import { FormField } from '../FormField.js';

/** The notice of the AI check, and the Formik field `hasConsent`. */
export function ConsentField() {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField('hasConsent');

  return (
    <FormField name="hasConsent">
      <Card style={styles.card}>
        <IconText icon="creation" iconColor={colors.link} variant="bodyStrong">
          {t('submissions.consent.title')}
        </IconText>
        <Text variant="secondary">{t('submissions.consent.notice')}</Text>
        <CheckboxRow label={t('submissions.consent.label')} isChecked={value} onChange={setValue} />
      </Card>
    </FormField>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
});
