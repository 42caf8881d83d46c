import { LANGUAGES } from '@embellie/domain/languages';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { languageChosen } from '../../store/settingsSlice.js';
import { ListRow } from '../../ui/ListRow.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();

  function chooseLanguage(language) {
    dispatch(languageChosen(language));
    i18n.changeLanguage(language);
  }

  return (
    <ListRow
      icon="translate"
      title={t('account.language')}
      trailing={
        <SegmentedControl
          accessibilityLabel={t('account.language')}
          options={LANGUAGES.map((lng) => ({
            value: lng,
            label: lng.toUpperCase(),
            accessibilityLabel: t('account.languageName', { lng }),
          }))}
          value={i18n.language}
          onChange={chooseLanguage}
        />
      }
    />
  );
}
