import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../Card';
import { Section } from '../Section';

export function FormGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <Section title={title}>
      <Card flush>
        <View className="gap-4 p-4">{children}</View>
      </Card>
    </Section>
  );
}
