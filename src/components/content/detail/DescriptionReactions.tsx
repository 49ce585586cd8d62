import {View} from 'react-native';
import {contentDetail} from '../../../stores/content/contentDetail';
import {useResource} from '../../../stores/resource';
import {ReactButton, ReactionChips} from '../../conversation';

export function DescriptionReactions({contentId}: {contentId: string}) {
  const reactions = useResource(contentDetail, contentId).data?.reactions;
  const subject = {contentId, subjectId: contentId};
  return (
    reactions && (
      <View className="-mb-2.5 flex-row items-start pt-1">
        <ReactionChips
          subject={subject}
          reactions={reactions}
          className="shrink"
        />
        <View className={reactions.groups.length > 0 ? 'ml-0' : '-ml-3'}>
          <ReactButton subject={subject} reactions={reactions} label="React" />
        </View>
      </View>
    )
  );
}
