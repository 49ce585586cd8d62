import {View} from 'react-native';
import {Mark} from '../components/common';

/** The launch screen's picture, so that nothing jumps while the app opens. */
export function LaunchPicture() {
  return (
    <View className="flex-1 items-center justify-center bg-page">
      <Mark size={96} />
    </View>
  );
}
