import {nodeOfType} from '../transport/answer';
import type {Reader} from '../transport/reader';
import {ProjectReadmeDocument} from './generated/readme';

export interface ProjectReadme {
  description: string;
  readme: string;
}

export async function fetchProjectReadme(
  github: Reader,
  id: string,
): Promise<ProjectReadme> {
  const answer = await github.query(ProjectReadmeDocument, {id});
  const {shortDescription, readme} = nodeOfType(answer, 'ProjectV2');
  return {description: shortDescription ?? '', readme: readme ?? ''};
}
