import type {Day} from '../calendar';
import type {Content} from '../content';
import {lastOfEach, union} from '../lists';
import type {Entry, Project} from '../project';
import {titleAmong} from '../project/duplicateNames';
import {iterationFieldOf} from '../project/fields';
import {dateFieldsOf, type DateFieldChoice} from './dateFields';
import {iterationSpanOf, type Span} from './span';

export interface IterationTrack {
  projectId: string;
  /** The field's name, or the project's where there are several tracks. */
  label: string;
  iterations: Span[];
}

function tracksOf(project: Project, choice: DateFieldChoice) {
  const dated = dateFieldsOf(project, choice);
  const fields = dated ? [dated.start, dated.target, ...project.fields] : [];
  const field = iterationFieldOf({fields});
  return field?.iterations.length
    ? [{project, field, iterations: field.iterations.map(iterationSpanOf)}]
    : [];
}

/** Each project's iterations. Projects with the very same ones share a track. */
export function iterationTracksOf(
  projects: readonly Project[],
  choice?: DateFieldChoice,
): IterationTrack[] {
  const tracks = lastOfEach(
    projects.flatMap(project => tracksOf(project, choice)),
    ({iterations}) => JSON.stringify(iterations),
  );
  return tracks.map(({project, field, iterations}) => ({
    projectId: project.id,
    label: tracks.length > 1 ? titleAmong(project, projects) : field.name,
    iterations,
  }));
}

interface MilestoneMark {
  day: Day;
  title: string;
}

export interface Markers {
  tracks: IterationTrack[];
  milestones: MilestoneMark[];
}

/** The days on which the entries' milestones are due, earliest first. */
export function milestoneMarksOf(entries: readonly Entry[]): MilestoneMark[] {
  // Rows read at different times may disagree. The latest changed was read last.
  const latest = new Map<string, Content>();
  entries.forEach(({content}) => {
    const id = content?.milestone?.id;
    if (id && content.updatedAt > (latest.get(id)?.updatedAt ?? '')) {
      latest.set(id, content);
    }
  });
  const titles = new Map<Day, string[]>();
  for (const {milestone} of latest.values()) {
    // GitHub gives the day as its midnight in UTC or in California.
    const day = milestone?.dueOn?.slice(0, 10);
    if (milestone && day) {
      titles.set(day, union(titles.get(day) ?? [], [milestone.title]));
    }
  }
  return [...titles]
    .map(([day, names]) => ({day, title: names.join(', ')}))
    .sort((a, b) => (a.day < b.day ? -1 : 1));
}
