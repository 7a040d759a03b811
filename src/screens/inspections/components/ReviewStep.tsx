import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { ChoiceField, type Choice } from '@/components/form/ChoiceField';
import { PhotosField } from '@/components/form/PhotosField';
import { SignatureField } from '@/components/form/SignatureField';
import { TextField } from '@/components/form/TextField';
import { listDefects } from '@/domain/inspections';
import { formatCount } from '@/domain/text';
import { addDays, formatDate } from '@/domain/time';
import type { RecordForm } from '@/hooks/useRecordForm';
import { usePermission, useProject } from '@/hooks/useSession';
import { useToday } from '@/hooks/useTime';
import { SeenRestrictions } from '@/screens/tags/components/SeenRestrictions';

import type { InspectionTarget, InspectionValues } from '../inspectionForm';

interface Props {
  form: RecordForm<InspectionValues>;
  target: InspectionTarget;
  restrictionIds: string[];
  consequence: string;
}

function listReleaseChoices(target: InspectionTarget): Choice<InspectionValues['release']>[] {
  if (target.type !== 'tag') {
    return [
      { value: 'none', label: 'Keep out of service' },
      { value: 'green', label: 'Return to service', tone: 'green' },
    ];
  }
  const isRed = target.activeTags.some(({ colour }) => colour === 'red');
  return [
    { value: 'none', label: isRed ? 'Keep red' : 'Keep yellow' },
    ...(isRed ? [{ value: 'yellow', label: 'Yellow', tone: 'yellow' } as const] : []),
    { value: 'green', label: 'Green', tone: 'green' },
  ];
}

function ReleaseFields({ form, target, restrictionIds }: Props): ReactElement {
  const { control } = form;
  const [release, seenIds] = useWatch({ control, name: ['release', 'seenRestrictionIds'] });
  const isTag = target.type === 'tag';
  const canRelease = usePermission('tags:manage') || !isTag;
  return (
    <>
      <SeenRestrictions
        restrictionIds={restrictionIds}
        seenIds={seenIds}
        onChange={(seenRestrictionIds) => form.setValues({ seenRestrictionIds })}
      />
      {canRelease ? (
        <Card>
          <ChoiceField
            control={control}
            name="release"
            label={isTag ? 'Colour after this inspection' : 'After this inspection'}
            choices={listReleaseChoices(target)}
          />
          {release === 'yellow' && (
            <TextField control={control} name="precautions" label="Precautions" multiline />
          )}
        </Card>
      ) : (
        <Notice title="The colour stays as it is" message="Only a supervisor can relax a tag." />
      )}
    </>
  );
}

export function ReviewStep(props: Props): ReactElement {
  const { form, target, restrictionIds, consequence } = props;
  const { control } = form;
  const expiry = addDays(useToday(), useProject().inspectionIntervalDays);
  const defects = listDefects(form.getValues('answers'));
  return (
    <>
      {defects.length > 0 ? (
        <Notice
          tone="red"
          icon={CircleX}
          title={`Failed on ${formatCount(defects.length, 'item')}`}
          message={[...defects, consequence].join('\n')}
        />
      ) : (
        <Notice
          tone="green"
          icon={CircleCheck}
          title="No defects found"
          message={
            target.type === 'tag' ? `This renews its tags to ${formatDate(expiry)}.` : undefined
          }
        />
      )}
      {defects.length === 0 && restrictionIds.length > 0 && <ReleaseFields {...props} />}
      <Card>
        <PhotosField control={control} name="photoKeys" label="Photos" />
        <TextField control={control} name="actionTaken" label="Action taken" multiline />
        <TextField control={control} name="furtherAction" label="Further action needed" multiline />
        <SignatureField
          control={control}
          name="signatureUri"
          label="Your signature"
          statement="I did this inspection, and these answers are what I found."
        />
      </Card>
    </>
  );
}
