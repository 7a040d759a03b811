import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Section } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { useRouter } from '@/hooks/useRoutes';

import { listExamples } from '../examples';
import { useCurrentRoute } from '../useCurrentRoute';
import { RouteIcon } from './RouteIcon';

export function ExampleList(): ReactElement {
  const examples = listExamples(useCurrentRoute()?.name ?? '', useRouter().canOpenRoute);
  return (
    <Section title="Try saying">
      {examples.map(({ route, phrase }) => (
        <Row key={phrase} gap="md">
          <RouteIcon name={route} size={32} />
          <Column isFlexible>
            <AppText>“{phrase}”</AppText>
          </Column>
        </Row>
      ))}
    </Section>
  );
}
