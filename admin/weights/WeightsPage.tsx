import { Alert, Button, InputAdornment } from '@mui/material';
import { round, sumBy } from 'es-toolkit';
import { useTranslate } from 'react-admin';
import { useController, useWatch } from 'react-hook-form';
import { NavLink } from 'react-router-dom';
import { TRACKS, type Track } from '../../core/content/tracks';
import { sumsToOne } from '../../core/editing/weights';
import type { WeightsRecord } from '../../core/wire/admin';
import { FieldRow } from '../components/FieldRow';
import { formatPercent } from '../components/formats';
import { Awaited } from '../components/Loaded';
import { Page } from '../components/Page';
import { Panel } from '../components/Panel';
import { ParsedField, type Notation } from '../components/ParsedField';
import { EditorPage } from '../editor/EditorPage';
import { useFieldName } from '../editor/useFieldName';
import { useOpenRecord } from '../editor/useOpenRecord';
import { number } from '../figures/notations';
import { WordsInput } from '../items/TextInputs';

const percent: Notation<number> = {
  format: weight => number.format(round(weight * 100, 2)),
  parse: text => number.parse(text.replace('%', '').replace(',', '.')) / 100,
};

function WeightInput({ place }: { place: number }) {
  const nameOf = useFieldName();
  const name = `domains.${place}.weight` as const;
  const { field, fieldState } = useController<WeightsRecord, typeof name>({ name });
  return (
    <ParsedField
      label={nameOf(name)}
      inputRef={field.ref}
      notation={percent}
      value={field.value}
      onChange={field.onChange}
      problem={fieldState.error?.message}
      sx={{ flex: { sm: '0 0 7.5em' } }}
      slotProps={{
        htmlInput: { inputMode: 'decimal' },
        input: { endAdornment: <InputAdornment position="end">%</InputAdornment> },
      }}
    />
  );
}

function WeightFields() {
  const t = useTranslate();
  const domains = useWatch<WeightsRecord, 'domains'>({ name: 'domains' });
  const total = sumBy(domains, domain => domain.weight || 0);
  const balanced = sumsToOne(total);
  return (
    <Panel>
      {domains.map(({ id }, place) => (
        <FieldRow key={id}>
          <WordsInput source={`domains.${place}.name`} rows={1} />
          <WeightInput place={place} />
        </FieldRow>
      ))}
      <Alert role="status" severity={balanced ? 'success' : 'warning'}>
        {t(balanced ? 'weights.balanced' : 'weights.unbalanced', {
          total: formatPercent(total, 2),
        })}
      </Alert>
    </Panel>
  );
}

export function WeightsPage({ track }: { track: Track }) {
  const t = useTranslate();
  const path = `weights/${track}`;
  const { query, replace } = useOpenRecord<WeightsRecord>(path);
  const heading = {
    title: t('weights.title', { track }),
    lead: t('weights.lead'),
    actions: TRACKS.map(each => (
      <Button
        key={each}
        component={NavLink}
        to={`/weights/${each}`}
        variant={each === track ? 'contained' : 'outlined'}
      >
        {each}
      </Button>
    )),
  };
  return query.data ? (
    <EditorPage heading={heading} path={path} record={query.data} onSaved={replace}>
      <WeightFields />
    </EditorPage>
  ) : (
    <Page {...heading}>
      <Awaited query={query} />
    </Page>
  );
}
