import {
  RECORD_SCHEMAS,
  type RecordData,
  type RecordKind,
} from '@reef/core/records/kinds';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import {
  changedFields,
  type Draft,
  type FieldChanges,
  useDraft,
  withChanges,
} from '@/hooks/drafts';
import { useZodForm } from '@/hooks/forms';
import { useGo, useRouteTankId } from '@/hooks/navigation';
import { type Doomed, useRecord, useRemove } from '@/hooks/records';
import { useAction } from '@/hooks/store';
import { confirm, type Question } from '@/lib/feedback/confirm';
import { toast } from '@/lib/feedback/toast';
import { recordName } from '@/lib/records/recordName';
import { newId } from '@/lib/store/newId';
import type { RecordStore, Write } from '@/lib/store/recordStore';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { Spinner } from '../Loaded';
import { Screen } from '../Screen';
import { DraftNotice } from './DraftNotice';

interface RecordDraft {
  id: string;
  changes: FieldChanges;
}

const isWorthKeeping = ({ changes = {} }: Partial<RecordDraft>) =>
  Object.keys(changes).length > 0;

interface RecordFormProps<K extends RecordKind> {
  kind: K;
  /** The record to edit. Without it the form adds one. */
  id?: string;
  /** In lower case: it makes "Add task", "Edit task" and "Save task". */
  noun: string;
  title?: string;
  /** What a new record starts from. */
  defaults: Partial<RecordData<K>>;
  /** Computes fields from the record as it opens, to lay over it. */
  derive?: (saved: RecordData<K>) => Partial<RecordData<K>> | undefined;
  /** Keeps apart the drafts of new records that start differently. */
  draftName?: string;
  /** A stricter schema than the record's, for rules that only forms have. */
  schema?: z.ZodType<RecordData<K>>;
  /** A question to put before values that look mistyped are saved. */
  askFirst?: (data: RecordData<K>) => Question | undefined;
  /** Fills derived fields just before saving. */
  finish?: (data: RecordData<K>, changes: FieldChanges) => RecordData<K>;
  /** Further writes that are saved along with the record. */
  alsoWrite?: (
    data: RecordData<K>,
    id: string,
    store: RecordStore,
  ) => Promise<Write[]> | Write[];
  /** Says in the delete dialog what goes with the record. */
  deleteConsequence?: string;
  alongsideDelete?: Doomed['alongside'];
  onSaved?: (id: string) => void;
  onDeleted?: () => void;
  children: (form: UseFormReturn<RecordData<K>>, id: string) => ReactNode;
}

/** One screen that adds, edits and deletes a record, and keeps a draft. */
export function RecordForm<K extends RecordKind>(props: RecordFormProps<K>) {
  const { kind, id, noun, defaults } = props;
  const tankId = useRouteTankId();
  const draftKey = `draft:${kind}:${id ?? `new:${tankId ?? ''}:${props.draftName ?? ''}`}`;
  const record = useRecord(kind, id);
  const draft = useDraft<RecordDraft>(draftKey, { isWorthKeeping });
  const [wasFound, setWasFound] = useState(false);
  if (record.data && !wasFound) setWasFound(true);

  const title = props.title ?? `${id ? 'Edit' : 'Add'} ${noun}`;
  if (record.isPending || !draft)
    return (
      <Screen narrow title={title}>
        <Spinner />
      </Screen>
    );
  if (id && !record.data && !wasFound) {
    return (
      <Screen narrow title={title}>
        <EmptyState
          icon={SearchX}
          title={`This ${noun} isn't here`}
          message="It was deleted, or it hasn't reached this device yet."
        />
      </Screen>
    );
  }
  return (
    <OpenForm
      {...props}
      key={`${draftKey}:${draft.attempt}`}
      title={title}
      defaults={
        record.data
          ? { ...record.data, ...props.derive?.(record.data) }
          : defaults
      }
      draft={draft}
    />
  );
}

interface OpenFormProps<K extends RecordKind> extends RecordFormProps<K> {
  title: string;
  draft: Draft<RecordDraft>;
}

function OpenForm<K extends RecordKind>(props: OpenFormProps<K>) {
  const { kind, noun, draft, finish, alsoWrite } = props;
  const go = useGo();
  const schema =
    props.schema ??
    (RECORD_SCHEMAS[kind] as unknown as z.ZodType<RecordData<K>>);
  const [{ id, opened }] = useState(() => ({
    id: props.id ?? draft.restored?.id ?? newId(),
    opened: props.defaults,
  }));
  const form = useZodForm(schema, withChanges(opened, draft.restored?.changes));
  useEffect(() =>
    form.subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        draft.change({ id, changes: changedFields(opened, values) }),
    }),
  );
  const remove = useRemove();

  const save = useAction(
    async (typed: RecordData<K>, store) => {
      // Fields that were left alone keep what another device has since saved.
      const latest = await store.get(kind, id);
      const changes = changedFields(opened, { ...form.getValues(), ...typed });
      const merged = latest
        ? withChanges<RecordData<K>>(latest, changes)
        : typed;
      const data = finish?.(merged, changes) ?? merged;
      await store.write(
        [
          // With a base, the store refuses to revive a record that was deleted.
          { kind, id, data, base: props.id && (latest ?? opened) } as Write,
          ...((await alsoWrite?.(data, id, store)) ?? []),
        ],
        draft.key,
      );
      draft.forget();
      return recordName(data);
    },
    (savedName) => {
      const saved = `${noun[0]!.toUpperCase()}${noun.slice(1)} saved`;
      toast.success(savedName ? `${saved}: ${savedName}` : saved);
      (props.onSaved ?? go.back)(id);
    },
  );

  const submit = form.handleSubmit(async (data) => {
    const question = props.askFirst?.(data);
    if (!question || (await confirm(question))) save.mutate(data);
  });

  const name = recordName(opened);
  const deleteRecord = () =>
    remove.mutate({
      kind,
      id,
      name: name ? `“${name}”` : `this ${noun}`,
      consequence: props.deleteConsequence,
      alongside: props.alongsideDelete,
      onDeleted() {
        draft.forget();
        (props.onDeleted ?? go.back)();
      },
    });

  return (
    <Screen
      narrow
      title={props.title}
      actions={
        props.id && (
          <IconButton
            onHeader
            icon={Trash}
            label={`Delete ${noun}`}
            onPress={deleteRecord}
          />
        )
      }
      footer={
        <Button label={`Save ${noun}`} busy={save.isPending} onPress={submit} />
      }
    >
      <DraftNotice draft={draft} />
      {props.children(form, id)}
    </Screen>
  );
}
