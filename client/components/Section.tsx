import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

interface SectionProps {
  title: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'name'>;
  children: ReactNode;
  testID?: string;
}

export function Section({ title, action, children, testID }: SectionProps) {
  return (
    <View testID={testID} className="gap-2">
      <View className="flex-row items-center justify-between pl-1">
        <AppText variant="overline" level={2} className="shrink py-1">
          {title}
        </AppText>
        {action && (
          <Button variant="plain" compact className="-my-2.5" {...action} />
        )}
      </View>
      {children}
    </View>
  );
}
