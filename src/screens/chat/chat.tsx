import {useNavigation} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';

import IconAction from '../../components/icon-action';
import NoMatches from '../../components/no-matches';
import type {RowList} from '../../components/paged-list';
import Screen from '../../components/screen';
import SearchField from '../../components/search-field';
import {useFormat} from '../../context/language-provider';
import type {Bubble} from '../../store/chat';
import BubbleList from './bubble-list';
import Composer, {type ComposerHandle} from './composer';
import FirstSteps from './first-steps';
import PendingCount from './pending-count';
import {useWarmParser} from './use-warm-parser';

const Chat = () => {
  const {t} = useFormat();
  const navigation = useNavigation();
  const list = useRef<RowList<Bubble>>(null);
  const composer = useRef<ComposerHandle>(null);
  // Null while the search bar is closed.
  const [typed, setTyped] = useState<string | null>(null);
  const search = typed?.trim();
  const showNewest = useCallback(
    () => list.current?.scrollToOffset({offset: 0, animated: false}),
    [],
  );
  useWarmParser();
  return (
    <Screen
      tab
      title={t('common.appName')}
      actions={
        <>
          <PendingCount />
          <IconAction
            icon="magnify"
            label={t('common.search')}
            onPress={() => setTyped(typed === null ? '' : null)}
            testID="chat-search"
          />
          <IconAction
            icon="cog-outline"
            label={t('chat.settings')}
            onPress={() => navigation.navigate('Settings')}
            testID="open-settings"
          />
        </>
      }>
      {typed !== null && (
        <SearchField
          value={typed}
          onChange={setTyped}
          onClose={() => setTyped(null)}
          placeholder={t('chat.searchPlaceholder')}
          testID="chat-search-input"
        />
      )}
      {search ? (
        <BubbleList
          key="matches"
          view={{show: 'matches', search}}
          empty={<NoMatches />}
        />
      ) : (
        <BubbleList
          view={{show: 'all'}}
          listRef={list}
          empty={
            <FirstSteps onTry={sentence => composer.current?.offer(sentence)} />
          }
        />
      )}
      <Composer ref={composer} hidden={typed !== null} onSent={showNewest} />
    </Screen>
  );
};

export default Chat;
