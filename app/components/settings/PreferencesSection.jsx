import { usePreferences } from '../../context/PreferencesContext';
import { useOpenSheet } from '../../context/SheetContext';
import { useToast } from '../../context/ToastContext';
import { useTranslation } from '../../context/TranslationContext';
import { SUPPORTED_LANGUAGES } from '../../utils/locale/resolveLocale';
import Card from '../Card';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';
import ChoiceSheet from '../sheets/ChoiceSheet';
import SwitchRow from '../SwitchRow';

export default function PreferencesSection() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { showToast } = useToast();
  const { preferences, updatePreferences } = usePreferences();

  async function savePreferences(changes) {
    if (!(await updatePreferences(changes)))
      showToast({ message: t('errors.WRITE_FAILED'), isError: true });
  }

  async function chooseLanguage() {
    const language = await openSheet(ChoiceSheet, {
      title: t('settings.language'),
      options: ['system', ...SUPPORTED_LANGUAGES].map((value) => ({
        value,
        title: t(`languages.${value}`),
      })),
      selectedValue: preferences.language,
    });
    if (language) await savePreferences({ language });
  }

  return (
    <>
      <SectionHeader title={t('settings.preferences')} />
      <Card>
        <ListRow
          hasChevron
          icon="language"
          title={t('settings.language')}
          value={t(`languages.${preferences.language}`)}
          onPress={chooseLanguage}
        />
        <SwitchRow
          icon="pulse"
          title={t('settings.haptics')}
          isOn={preferences.isHapticsEnabled}
          onChange={(isHapticsEnabled) => savePreferences({ isHapticsEnabled })}
        />
      </Card>
    </>
  );
}
