import {View} from 'react-native';
import type {Project} from '../../../domain/project';
import {projectReadme} from '../../../stores/project/projectReadme';
import {useResource} from '../../../stores/resource';
import {FailureNotice, Text} from '../../common';
import {Markdown} from '../../markdown';
import {Section} from '../Section';

/** The project's description and README, if it has either. */
export function About({project}: {project: Project}) {
  const {data, failure, refresh} = useResource(projectReadme, project.id);
  if (!data && failure && failure.kind !== 'offline') {
    return (
      <Section label="About">
        <FailureNotice failure={failure} tone="caution" onRetry={refresh} />
      </Section>
    );
  }
  return data?.description || data?.readme ? (
    <Section label="About">
      {data.description ? (
        <Text tone="ink-soft" className="px-3.5 py-3">
          {data.description}
        </Text>
      ) : null}
      {data.readme ? (
        <View className="px-3.5 py-3">
          <Markdown source={data.readme} url={project.url} />
        </View>
      ) : null}
    </Section>
  ) : null;
}
