import { Image } from 'react-native';
import logo from '@/assets/logo.png';

export function Logo({ size }: { size: number }) {
  return (
    <Image aria-hidden source={logo} style={{ width: size, height: size }} />
  );
}
