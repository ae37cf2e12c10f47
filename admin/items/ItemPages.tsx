import { Alert, Button } from '@mui/material';
import { omit } from 'es-toolkit/compat';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslate } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { Navigate, useLocation, useParams } from 'react-router-dom';
import { v4 as uuid } from 'uuid';
import { BOOKKEEPING } from '../../core/editing/differences';
import { itemIdFrom } from '../../core/editing/storedItem';
import type { EditableKind, ItemRecord } from '../../core/wire/admin';
import { Awaited } from '../components/Loaded';
import { Page } from '../components/Page';
import { StatusChip } from '../components/StatusChip';
import { EditorPage } from '../editor/EditorPage';
import { useOpenRecord } from '../editor/useOpenRecord';
import { QuestionPicks } from '../insights/OptionPicks';
import { OpenReports } from '../reports/OpenReports';
import { KINDS } from './kinds';
import { RetireButton } from './RetireButton';

function ItemStanding({ id, status, version }: ItemRecord) {
  const t = useTranslate();
  return (
    <>
      <StatusChip status={status} /> {t('editor.about', { id, version })}
    </>
  );
}

export function CreateItem({ kind }: { kind: EditableKind }) {
  const t = useTranslate();
  const { Fields, Preview, blank = {} } = KINDS[kind];
  const { copy = blank }: { copy?: object } = useLocation().state ?? {};
  // Made here, so that a save that is sent twice adds one item.
  const [id] = useState(() => itemIdFrom(kind, uuid()));
  const [created, setCreated] = useState<{ saved: ItemRecord; typedOn: boolean }>();
  // Newer typing keeps this form open until it is saved too.
  if (created && !created.typedOn) return <Navigate to={`/${kind}/${id}`} replace />;
  const lead = created ? <ItemStanding {...created.saved} /> : t('editor.newLead');
  return (
    <EditorPage<ItemRecord>
      heading={{ title: t(`resources.${kind}.new`), lead, backTo: kind }}
      draftable
      path={created ? `${kind}/${id}` : kind}
      record={created?.saved ?? { ...copy, id }}
      onSaved={(saved, typedOn) => setCreated({ saved, typedOn })}
      asides={Preview && { preview: <Preview /> }}
    >
      <Fields />
    </EditorPage>
  );
}

function DuplicateButton({ onCopy }: { onCopy(copy: object): void }) {
  const t = useTranslate();
  const { getValues } = useFormContext();
  return (
    <Button startIcon={<Copy size={18} />} onClick={() => onCopy(omit(getValues(), BOOKKEEPING))}>
      {t('editor.duplicate')}
    </Button>
  );
}

export function EditItem({ kind }: { kind: EditableKind }) {
  const t = useTranslate();
  const { id = '' } = useParams();
  const path = `${kind}/${encodeURIComponent(id)}`;
  const { query, replace } = useOpenRecord<ItemRecord>(path);
  const [copy, setCopy] = useState<object>();
  const { Fields, Preview } = KINDS[kind];
  const heading = { title: t(`resources.${kind}.edit`), backTo: kind };
  const record = query.data;

  // Unsaved typing moves to the copy, so leaving this form needs no warning.
  if (copy) return <Navigate to={`/${kind}/create`} state={{ copy }} />;
  if (!record) {
    return (
      <Page {...heading}>
        <Awaited query={query} />
      </Page>
    );
  }

  const retired = record.status === 'retired';
  const actions = (
    <>
      <DuplicateButton onCopy={setCopy} />
      {!retired && <RetireButton path={path} version={record.version} onRetired={replace} />}
    </>
  );
  return (
    <EditorPage
      heading={{ ...heading, lead: <ItemStanding {...record} />, actions }}
      draftable
      path={path}
      // Whether a question is a scenario follows from its vignette.
      record={omit(record, ['kind'])}
      onSaved={replace}
      asides={{
        ...(Preview && { preview: <Preview /> }),
        ...(kind === 'questions' && { answers: <QuestionPicks questionId={id} /> }),
      }}
    >
      {retired && <Alert severity="warning">{t('editor.retiredNote')}</Alert>}
      <OpenReports itemId={id} />
      <Fields />
    </EditorPage>
  );
}
