import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { Input, type InputProps } from '@/components/common/Input';
import { FieldFrame } from '@/components/form/Field';
import { COLORS } from '@/constants/colors';

interface Props extends InputProps {
  hint?: string;
  error?: string;
}

export function PasswordInput({ hint, error, ...props }: Props): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame label={props.label} hint={hint} error={error}>
      <Input
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        {...props}
        isInvalid={error !== undefined}
        secureTextEntry={!isRevealed}
        trailing={
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            color={COLORS.textSecondary}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        }
      />
    </FieldFrame>
  );
}
