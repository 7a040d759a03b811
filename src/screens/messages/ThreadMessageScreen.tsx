import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerField } from '@/components/form/PickerField';
import { useScaffoldOptions } from '@/components/form/recordOptions';
import { TextField } from '@/components/form/TextField';
import { MAX_LONG_TEXT_LENGTH, requireAnswer, requireText } from '@/domain/validation';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouter } from '@/hooks/useRoutes';
import type { RouteProps } from '@/navigation/types';

const messageSchema = z.object({
  scaffoldId: requireAnswer(z.string(), 'Choose the scaffold that it is about'),
  text: requireText('Write the message', MAX_LONG_TEXT_LENGTH),
});

/** The route's `id` is a scaffold. */
export function ThreadMessageScreen({ params }: RouteProps<'threadMessage'>): ReactElement {
  const { replaceRoute } = useRouter();
  const { id, initialValues } = params;
  const form = useRecordForm({
    schema: messageSchema,
    defaultValues: { scaffoldId: id ?? null, text: '' },
    applyInitialValues: ({ scaffoldId, text }) => ({
      scaffoldId: initialValues?.scaffoldId ?? scaffoldId,
      text: [text, initialValues?.text].filter(Boolean).join(' '),
    }),
    createWrites: ({ scaffoldId, text }, { recordId }) => [
      {
        entity: 'messages',
        id: recordId,
        payload: { parentType: 'scaffold', parentId: scaffoldId, text },
      },
    ],
    onSubmitted: ({ scaffoldId }) =>
      replaceRoute('thread', { parentType: 'scaffold', parentId: scaffoldId }),
  });
  const { control } = form;
  return (
    <FormScreen form={form} title="New message" submitLabel="Send" submitIcon={SendHorizontal}>
      <Card>
        <PickerField
          control={control}
          name="scaffoldId"
          label="Scaffold"
          hint="To write about a requisition, open it and tap its thread."
          options={useScaffoldOptions()}
        />
        <TextField control={control} name="text" label="Message" multiline />
      </Card>
    </FormScreen>
  );
}
