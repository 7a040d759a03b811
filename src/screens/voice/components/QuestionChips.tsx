import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { Column, Row } from '@/components/common/Stack';
import { formatNumber } from '@/domain/text';
import type { Question, VoiceContext } from '@/voice/types';

import { describeOption } from '../describeCommand';
import type { VoiceCommand } from '../useVoiceCommand';

const MAX_CHIP_COUNT = 8;

interface Props {
  question: Question;
  context: VoiceContext;
  onChoose: VoiceCommand['chooseOption'];
}

export function QuestionChips({ question, context, onChoose }: Props): ReactElement {
  const hiddenCount = question.options.length - MAX_CHIP_COUNT;
  return (
    <Column gap="sm">
      <AppText role="heading" variant="strong">
        Which “{question.heard}”?
      </AppText>
      <Row isWrapping>
        {question.options.slice(0, MAX_CHIP_COUNT).map((option) => (
          <Chip
            key={`${option.id} ${option.qty}`}
            label={describeOption(question, option, context)}
            onPress={() => onChoose(question, option)}
          />
        ))}
      </Row>
      {hiddenCount > 0 && (
        <AppText variant="secondary">
          {formatNumber(hiddenCount)} more. Say more of the name, or pick it in the form.
        </AppText>
      )}
    </Column>
  );
}
