import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/common/Button';
import { Input } from '@/components/common/Input';
import { Notice, type NoticeProps } from '@/components/common/Notice';
import { FieldFrame } from '@/components/form/Field';
import { getErrorMessage } from '@/constants/errorMessages';
import { useRuntime } from '@/hooks/useRuntime';
import { useIsConnected } from '@/hooks/useSession';
import { getErrorCode } from '@/services/api/errors';

import { PasswordInput } from './PasswordInput';

function getErrorNotice(code: string): NoticeProps {
  const failure = { tone: 'red', icon: CircleAlert } as const;
  switch (code) {
    case 'network_error':
      return {
        icon: WifiOff,
        title: 'Connect once to sign in',
        message: 'After that, Putlog works without signal.',
      };
    case 'invalid_credentials':
    case 'validation_failed':
      return {
        ...failure,
        title: 'Check your credentials',
        message: 'The site office can reset your password.',
      };
    case 'too_many_attempts':
      return { ...failure, title: 'Too many tries', message: 'Wait 5 minutes, then try again.' };
    default:
      return { ...failure, title: 'Could not sign in', message: getErrorMessage(code) };
  }
}

interface Props {
  /** Asks for the password only. */
  fixedUsername?: string;
  onSignedIn?(): void;
}

export function SignInForm({ fixedUsername, onSignedIn }: Props): ReactElement {
  const { account } = useRuntime();
  const isConnected = useIsConnected();
  const passwordRef = useRef<TextInput>(null);
  const [username, setUsername] = useState(fixedUsername ?? '');
  const [password, setPassword] = useState('');
  const [hasPressed, setHasPressed] = useState(false);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const noticeCode = isConnected ? errorCode : 'network_error';
  const usernameError = hasPressed && !username.trim() ? 'Enter your email or number' : undefined;

  async function signIn(): Promise<void> {
    setHasPressed(true);
    if (!username.trim() || !password || isSigningIn) return;
    setErrorCode(null);
    setIsSigningIn(true);
    try {
      await account.signIn(username.trim(), password);
      onSignedIn?.();
    } catch (error) {
      setErrorCode(getErrorCode(error));
    }
    setIsSigningIn(false);
  }

  return (
    <>
      {fixedUsername === undefined && (
        <FieldFrame label="Email or employee number" error={usernameError}>
          <Input
            label="Email or employee number"
            autoCapitalize="none"
            autoComplete="username"
            autoCorrect={false}
            inputMode="email"
            returnKeyType="next"
            isInvalid={usernameError !== undefined}
            value={username}
            onChangeText={setUsername}
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        </FieldFrame>
      )}
      <PasswordInput
        ref={passwordRef}
        label="Password"
        returnKeyType="go"
        error={hasPressed && !password ? 'Enter your password' : undefined}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={signIn}
      />
      {noticeCode && <Notice {...getErrorNotice(noticeCode)} />}
      <Button label="Sign in" isLoading={isSigningIn} onPress={signIn} />
    </>
  );
}
