import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { SignatureImage } from '@/components/common/SignatureImage';
import { Column, Row } from '@/components/common/Stack';
import { useModals } from '@/components/overlay/ModalHost';
import { SPACING } from '@/constants/spacing';

import { FieldFrame, useField, type FieldProps } from './Field';
import { SignaturePad } from './SignaturePad';

interface SignatureRequest {
  title: string;
  /** What the person confirms by signing. */
  statement?: string;
  onSigned(mediaKey: string): void;
}

export function useSignatureSheet(): (request: SignatureRequest) => void {
  const { openSheet } = useModals();
  return ({ title, statement, onSigned }) =>
    openSheet({
      title,
      render: (close) => (
        <Column style={styles.sheet}>
          {statement ? <AppText variant="secondary">{statement}</AppText> : null}
          <SignaturePad
            onSigned={(mediaKey) => {
              close();
              onSigned(mediaKey);
            }}
          />
        </Column>
      ),
    });
}

/** The value is the signature's media key, or null. */
export function SignatureField<Values extends FieldValues>(
  props: FieldProps<Values> & { statement?: string },
): ReactElement {
  const { value, onChange, frame } = useField<string | null, Values>(props);
  const requestSignature = useSignatureSheet();
  const openPad = (): void =>
    requestSignature({ title: frame.label, statement: props.statement, onSigned: onChange });
  return (
    <FieldFrame {...frame}>
      {value ? (
        <Row style={styles.signed}>
          <SignatureImage mediaKey={value} height={56} />
          <Button variant="secondary" label="Sign again" onPress={openPad} />
        </Row>
      ) : (
        <Button variant="secondary" icon={PenLine} label="Tap to sign" onPress={openPad} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  sheet: { padding: SPACING.lg, paddingTop: 0 },
  signed: { justifyContent: 'space-between' },
});
