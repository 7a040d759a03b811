import { memo, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ChoiceGroup } from '@/components/form/ChoiceField';
import { FieldError, useField } from '@/components/form/Field';
import { PhotosField } from '@/components/form/PhotosField';
import { TextField } from '@/components/form/TextField';
import { COLORS } from '@/constants/colors';

import { getAnswerError, type AnswerValues, type InspectionValues } from '../inspectionForm';
import { ANSWER_APPEARANCES } from './answerAppearance';

interface Props {
  control: Control<InspectionValues>;
  index: number;
  /** What a fail does to the target. */
  consequence: string;
  isErrorShown: boolean;
}

export const ChecklistItemCard = memo(function ChecklistItemCard(props: Props): ReactElement {
  const { control, index, consequence, isErrorShown } = props;
  const path = `answers.${index}` as const;
  const answer = useWatch({ control, name: path });
  const { value, onChange } = useField<AnswerValues['result'], InspectionValues>({
    control,
    name: `${path}.result`,
    label: answer.text,
  });
  const error = isErrorShown ? getAnswerError(answer) : undefined;
  return (
    <Card style={(value === 'fail' || error !== undefined) && styles.marked}>
      <AppText variant="strong">{answer.text}</AppText>
      <ChoiceGroup<AnswerValues['result']>
        label={answer.text}
        choices={Object.values(ANSWER_APPEARANCES)}
        value={value}
        onChange={onChange}
      />
      {value === 'fail' && (
        <TextField
          control={control}
          name={`${path}.note`}
          label="What is wrong?"
          placeholder="The defect, and where it is"
        />
      )}
      {error !== undefined && <FieldError message={error} />}
      {value === 'fail' && (
        <>
          <PhotosField control={control} name={`${path}.photoKeys`} label="Photos" />
          <AppText variant="label" color={COLORS.danger}>
            {consequence}
          </AppText>
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ marked: { borderColor: COLORS.dangerBorder } });
