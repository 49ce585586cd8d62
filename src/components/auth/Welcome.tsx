import {View} from 'react-native';
import {useSession} from '../../stores/auth/sessionStore';
import {Card, Icon, Notice, SectionLabel, Text, type IconName} from '../common';
import {SwitchAccountRow} from './AccountRow';
import {Headline} from './Headline';
import {SignInButtons} from './SignInButtons';

const PROMISES: {icon: IconName; title: string; detail: string}[] = [
  {
    icon: 'inbox',
    title: 'Start with your work',
    detail:
      'Assigned issues, your pull requests and the reviews that wait for you.',
  },
  {
    icon: 'square-kanban',
    title: 'Move things along',
    detail:
      'Lists and boards for every project, with bulk edits and saved views.',
  },
  {
    icon: 'star',
    title: 'See it all at once',
    detail: 'Follow projects and search across them, even offline.',
  },
];

export function Welcome() {
  const wasRevoked = useSession(state => state.wasRevoked);
  const otherAccounts = useSession(state => state.otherAccounts);

  return (
    <>
      <Headline
        title="Welcome to Laneway"
        detail="Your GitHub projects, issues and pull requests, made for touch."
      />
      {wasRevoked ? (
        <Notice
          tone="caution"
          title="GitHub ended your session"
          detail="Sign in again to carry on. Your saved views and followed projects are still here."
        />
      ) : (
        <View className="gap-5">
          {PROMISES.map(({icon, title, detail}) => (
            <View key={title} className="flex-row gap-3.5">
              <View className="h-10 w-10 items-center justify-center rounded-md bg-brand-tint">
                <Icon name={icon} size={20} tone="brand-ink" />
              </View>
              <View className="flex-1">
                <Text font="semibold">{title}</Text>
                <Text size="footnote" tone="ink-soft">
                  {detail}
                </Text>
              </View>
            </View>
          ))}
        </View>
      )}
      <View className="mt-8">
        <SignInButtons />
      </View>
      {otherAccounts.length > 0 && (
        <View className="mb-6">
          <SectionLabel>Still signed in</SectionLabel>
          <Card>
            {otherAccounts.map(account => (
              <SwitchAccountRow key={account.key} account={account} />
            ))}
          </Card>
        </View>
      )}
    </>
  );
}
