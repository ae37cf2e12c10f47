import { noop } from 'es-toolkit';
import { act, createElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { create } from 'react-test-renderer';
import { afterAll, expect, test, vi } from 'vitest';
import { useSave } from '../../admin/editor/useSave';
import { sendAsEditor } from '../../admin/services/session';
import { Refusal } from '../../core/refusal';
import { EDITOR_EMAIL } from '../../dev/logins/testLogins';
import { startTestServer } from '../support/testServer';
import { dropRequest } from '../sync/device';

vi.mock('react-admin', () => ({ useNotify: () => noop, useRefresh: () => noop }));
vi.mock('../../admin/services/session', () => ({ sendAsEditor: vi.fn() }));
vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);

const server = await startTestServer();
afterAll(server.close);
const editor = await server.account(EDITOR_EMAIL);

async function send(path, { method = 'get', data = undefined }) {
  const { status, body } = await editor.call(`${method.toUpperCase()} /admin/api/${path}`, data);
  if (status >= 400 && status !== 422) throw new Refusal(status, body.code, body.message);
  return body;
}
const network = vi.mocked(sendAsEditor).mockImplementation(send);
const loseNextReply = () =>
  network.mockImplementationOnce((path, request) => send(path, request).then(dropRequest));

/** The admin's own saving code, on a form with no inputs. */
async function newCardForm(id) {
  const onSaved = vi.fn();
  let form, saving;
  function SaveBar() {
    saving = useSave({ path: 'flashcards', record: { id }, onSaved });
    return null;
  }
  function Form() {
    form = useForm({ defaultValues: { id, taskId: 'rbt-a1', front: id } });
    return createElement(FormProvider, form, createElement(SaveBar));
  }
  await act(async () => create(createElement(Form)));
  return {
    onSaved,
    conflict: () => saving.conflict,
    save: (back, action) =>
      act(async () => {
        form.setValue('back', back);
        await saving.save(action);
      }),
  };
}

test('a new item can be saved again after the reply to its first save was lost', async () => {
  const { save, onSaved } = await newCardForm('card-lost');
  loseNextReply();
  await save('First', 'draft');
  await save('Second', 'publish');
  expect(onSaved.mock.calls).toMatchObject([
    [{ back: 'Second', status: 'published', version: 2 }, false],
  ]);
});

test('an edit made since that lost reply is shown, not overwritten', async () => {
  const { save, onSaved, conflict } = await newCardForm('card-shared');
  loseNextReply();
  await save('First', 'draft');
  const path = 'flashcards/card-shared';
  await send(path, { method: 'put', data: { ...(await send(path, {})), back: 'Theirs' } });
  await save('Mine', 'publish');
  expect(conflict()).toMatchObject({ theirs: { back: 'Theirs' } });

  await act(async () => conflict().onCombined());
  await save('Ours', 'publish');
  expect(onSaved.mock.calls).toMatchObject([[{ back: 'Ours', version: 3 }, false]]);
});
