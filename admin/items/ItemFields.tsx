import { SelectInput } from 'react-admin';
import type { WeightsRecord } from '../../core/wire/admin';
import { Panel } from '../components/Panel';
import { LessonFigures } from '../figures/FigureInputs';
import { useApi } from '../services/api';
import { LinksInput, TaskInput } from './LinkInputs';
import { LinesInput, WordsInput } from './TextInputs';

export const LessonFields = () => (
  <>
    <Panel>
      <WordsInput source="title" />
      <LinksInput source="taskIds" to="tasks" />
      <WordsInput source="body" rows={12} />
    </Panel>
    <LessonFigures />
  </>
);

export const CardFields = () => (
  <Panel>
    <TaskInput source="taskId" />
    <WordsInput source="front" rows={2} />
    <WordsInput source="back" rows={2} />
  </Panel>
);

export const TermFields = () => (
  <Panel>
    <WordsInput source="term" />
    <WordsInput source="definition" rows={3} />
    <LinesInput source="aliases" />
    <LinksInput source="lessonIds" to="lessons" hint="hints.lessonIds" />
  </Panel>
);

export function TaskFields() {
  const tracks = [useApi<WeightsRecord>('weights/RBT'), useApi<WeightsRecord>('weights/BCBA')];
  const domains = tracks
    .flatMap(({ data }) => data?.domains ?? [])
    .map(({ id, track, code, name }) => ({ id, name: `${track} ${code} ${name}` }));
  return (
    <Panel>
      <SelectInput
        source="domainId"
        size="small"
        label="fields.domainId"
        choices={domains}
        translateChoice={false}
        isPending={tracks.some(query => query.isPending)}
        helperText={false}
      />
      <WordsInput source="code" />
      <WordsInput source="text" rows={1} />
      <LinesInput source="covers" />
    </Panel>
  );
}
