import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import {Button, SearchField, Text} from '../components/common';
import {
  COLUMN,
  ResourceNotice,
  Screen,
  type ScreenProps,
} from '../components/layout';
import {
  directResultOf,
  ON_GITHUB,
  ResultList,
  useOpenResult,
  useSearch,
} from '../components/search';
import {useIsOnline} from '../stores/deviceStore';
import {useAccount} from '../stores/scope';

const WHEN_EMPTY = {
  untyped: {
    title: 'Find anything',
    detail:
      'Type part of a project, view or item, a reference such as owner/repo#12, or paste a link from GitHub.',
  },
  device: {
    title: 'Nothing on this device',
    detail:
      'It holds My Work and the projects that you have opened. GitHub may have more.',
  },
  everywhere: {
    title: 'No matches',
    detail:
      'GitHub finds whole words, in your repositories and your organizations’.',
  },
};

export function SearchScreen({route: {params}}: ScreenProps<'Search'>) {
  const {webUrl} = useAccount();
  const isOnline = useIsOnline();
  const open = useOpenResult();
  const [typed, setTyped] = useState(params.text ?? '');
  const [asked, setAsked] = useState<string>();
  const wanted = typed.trim();
  const {text, rows, gitHubSearch} = useSearch(wanted, asked === wanted);
  const direct = directResultOf(wanted, webUrl);
  const isAnswered = gitHubSearch.data !== undefined;

  function askGitHub() {
    Keyboard.dismiss();
    setAsked(wanted);
    gitHubSearch.refresh();
  }

  function submit() {
    if (direct?.type === 'target') {
      open(direct);
    } else if (wanted && isOnline && !direct) {
      askGitHub();
    }
  }

  function bottomBar() {
    if (direct || rows?.some(({key}) => key === ON_GITHUB)) {
      return undefined;
    }
    return isAnswered ? (
      Boolean(rows?.length) && (
        <Text
          role="status"
          size="footnote"
          tone="ink-faint"
          className="text-center">
          GitHub found nothing more.
        </Text>
      )
    ) : (
      <Button
        label="Search GitHub"
        variant="secondary"
        busy={gitHubSearch.isLoading}
        disabled={!wanted || !isOnline}
        onPress={askGitHub}
      />
    );
  }

  const searched = isAnswered ? 'everywhere' : 'device';
  return (
    <Screen title="Search" bottomBar={bottomBar()}>
      <View className={`${COLUMN} pb-1 pt-2.5`}>
        <SearchField
          label="Search or paste a link"
          autoFocus
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
      </View>
      <ResourceNotice resource={gitHubSearch} />
      {rows && (
        <ResultList
          text={text}
          rows={rows}
          whenEmpty={WHEN_EMPTY[text ? searched : 'untyped']}
          onOpen={open}
          onEndReached={gitHubSearch.loadMore}
        />
      )}
    </Screen>
  );
}
