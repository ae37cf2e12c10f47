import { useState, type PropsWithChildren } from 'react';
import { Form, RecordContextProvider } from 'react-admin';
import type { Versioned } from './useSave';

/** `Form` is given only the record as it was opened, since a newer one would wipe the typing. */
export function RecordForm({ record, children }: PropsWithChildren<{ record: Versioned }>) {
  const [opened] = useState(record);
  return (
    <Form record={opened} disableInvalidFormNotification noValidate>
      <RecordContextProvider value={record}>{children}</RecordContextProvider>
    </Form>
  );
}
