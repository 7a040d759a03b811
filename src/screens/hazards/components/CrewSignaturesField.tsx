import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { Avatar } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SignatureImage } from '@/components/common/SignatureImage';
import { FieldFrame, useField } from '@/components/form/Field';
import { useSignatureSheet } from '@/components/form/SignatureField';
import { showErrorToast } from '@/components/overlay/toasts';
import { useChangeEffect } from '@/hooks/useChangeEffect';
import { usePersonNames } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';

import type { HazardFormValues } from '../hazardFormSchema';

export function CrewSignaturesField(props: { control: Control<HazardFormValues> }): ReactElement {
  const { control } = props;
  const { clock } = useRuntime();
  const getName = usePersonNames();
  const requestSignature = useSignatureSheet();
  const [userIds, task, hazards] = useWatch({ control, name: ['userIds', 'task', 'hazards'] });
  const {
    value: signatures,
    onChange,
    frame,
  } = useField<HazardFormValues['signatures'], HazardFormValues>({
    control,
    name: 'signatures',
    label: 'Signatures',
    hint: 'Pass the phone to each person. Changing the task or hazards clears the signatures.',
  });

  // A signature covers the task and hazards that were shown when it was made.
  useChangeEffect([task, hazards], () => {
    if (signatures.length === 0) return;
    onChange([]);
    showErrorToast('Signatures cleared', 'The assessment changed, so the crew must sign again.');
  });

  function collectSignature(userId: string): void {
    requestSignature({
      title: getName(userId),
      statement: 'I understand these hazards and will follow the controls.',
      onSigned: (signatureUri) =>
        onChange([
          ...signatures,
          { userId, signatureUri, at: new Date(clock.now()).toISOString() },
        ]),
    });
  }

  return (
    <FieldFrame {...frame}>
      <ListCard>
        {userIds.map((userId) => {
          const signature = signatures.find((candidate) => candidate.userId === userId);
          return (
            <ListRow
              key={userId}
              title={getName(userId)}
              leading={<Avatar name={getName(userId)} />}
              trailing={
                signature ? (
                  <SignatureImage mediaKey={signature.signatureUri} />
                ) : (
                  <Button
                    variant="secondary"
                    label="Sign"
                    accessibilityLabel={`Sign as ${getName(userId)}`}
                    onPress={() => collectSignature(userId)}
                  />
                )
              }
            />
          );
        })}
      </ListCard>
    </FieldFrame>
  );
}
