import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { TONES, type Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Stack';

export interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

export function Notice(props: NoticeProps): ReactElement {
  const { title, message, tone = 'yellow', icon: Icon = Info, action } = props;
  const { tint, text } = TONES[tone];
  return (
    <Column role="alert" style={[styles.notice, { backgroundColor: tint }]}>
      <Row gap="md" style={styles.content}>
        <Icon color={text} size={20} />
        <Column gap="none" isFlexible>
          <AppText variant="label" color={text}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="secondary" color={text}>
              {message}
            </AppText>
          ) : null}
        </Column>
      </Row>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.button },
  content: { alignItems: 'flex-start' },
});
