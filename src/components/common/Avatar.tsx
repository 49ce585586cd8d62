import {Image, View} from 'react-native';
import {loginOf, type Person} from '../../domain/content';
import {avatarColorOf} from '../../theme';
import {Icon} from './Icon';
import {Text} from './Text';

type Face = Pick<Person, 'login' | 'avatarUrl'>;

interface AvatarProps {
  /** Missing for a deleted account. */
  person?: Face | null;
  size?: number;
}

/** The picture covers an initial, which shows offline and while it loads. */
export function Avatar({person, size = 20}: AvatarProps) {
  const square = {width: size, height: size};
  return (
    <View
      role="img"
      aria-label={loginOf(person)}
      className="items-center justify-center overflow-hidden rounded-full bg-pressed"
      style={
        person
          ? {...square, backgroundColor: avatarColorOf(person.login)}
          : square
      }>
      {person ? (
        <Text
          aria-hidden
          allowFontScaling={false}
          font="bold"
          tone="on-brand"
          style={{fontSize: size / 2, lineHeight: size}}>
          {person.login.charAt(0).toUpperCase()}
        </Text>
      ) : (
        <Icon name="ghost" size={size * 0.65} />
      )}
      {person?.avatarUrl ? (
        <Image
          aria-hidden
          source={{uri: person.avatarUrl}}
          className="absolute"
          style={square}
        />
      ) : null}
    </View>
  );
}

interface AvatarsProps {
  people: readonly Face[];
  max?: number;
}

export function Avatars({people, max = 3}: AvatarsProps) {
  if (people.length === 1) {
    return <Avatar person={people[0]} />;
  }
  return (
    <View className="flex-row items-center pl-1">
      {people.slice(0, max).map(person => (
        <View key={person.login} className="-ml-1">
          <Avatar person={person} />
        </View>
      ))}
      {people.length > max && (
        <Text size="caption" tone="ink-faint" className="ml-1">
          +{people.length - max}
        </Text>
      )}
    </View>
  );
}
