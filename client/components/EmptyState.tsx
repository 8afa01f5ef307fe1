import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconCircle } from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <IconCircle icon={icon} size={72} />
      <AppText variant="heading" level={2} className="pt-2 text-center">
        {title}
      </AppText>
      <AppText colour="muted" className="max-w-sm text-center">
        {message}
      </AppText>
      {action && <Button className="mt-3" {...action} />}
    </View>
  );
}
