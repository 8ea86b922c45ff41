import {ScrollView} from 'react-native';

import {version} from '../../../package.json';
import ListRow from '../../components/list-row';
import Screen from '../../components/screen';
import {useFormat} from '../../context/language-provider';
import {LANGUAGES, type Names} from '../../domain/language';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {APPEARANCES, settingsChanged} from '../../store/settings';
import {layout} from '../../styles';
import BaseCurrencyRow from '../money/wallets/base-currency-row';
import BackupRows from './backup/backup-rows';
import ResetLearningRow from './reset-learning-row';
import SettingsSection from './settings-section';

// Each in its own words, so that it can be found from the other.
const LANGUAGE_NAMES: Names = {en: 'English', it: 'Italiano'};

const Settings = () => {
  const {t} = useFormat();
  const dispatch = useStoreDispatch();
  const settings = useStoreSelector(state => state.settings);
  return (
    <Screen title={t('settings.title')}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.page}>
        <SettingsSection options title={t('settings.language')}>
          {LANGUAGES.map(language => (
            <ListRow
              key={language}
              title={LANGUAGE_NAMES[language]}
              selected={language === settings.language}
              onPress={() => dispatch(settingsChanged({language}))}
              testID={`language-${language}`}
            />
          ))}
        </SettingsSection>
        <SettingsSection options title={t('settings.theme')}>
          {APPEARANCES.map(appearance => (
            <ListRow
              key={appearance}
              title={t(`settings.appearances.${appearance}`)}
              selected={appearance === settings.appearance}
              onPress={() => dispatch(settingsChanged({appearance}))}
              testID={`theme-${appearance}`}
            />
          ))}
        </SettingsSection>
        <SettingsSection title={t('common.tabs.Money')}>
          <BaseCurrencyRow />
        </SettingsSection>
        <SettingsSection title={t('settings.backup')}>
          <BackupRows />
        </SettingsSection>
        <SettingsSection title={t('common.tabs.Chat')}>
          <ResetLearningRow />
          {settings.onlineDictation && (
            <ListRow
              icon="microphone-off"
              title={t('settings.dictation.withdraw')}
              description={t('settings.dictation.hint')}
              onPress={() =>
                dispatch(settingsChanged({onlineDictation: false}))
              }
              testID="withdraw-online-dictation"
            />
          )}
        </SettingsSection>
        <SettingsSection title={t('settings.about')}>
          <ListRow title={t('settings.version')} figure={version} />
        </SettingsSection>
      </ScrollView>
    </Screen>
  );
};

export default Settings;
