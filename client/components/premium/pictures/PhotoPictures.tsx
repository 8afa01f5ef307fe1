import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { Image, View } from 'react-native';
import fromAbove from '@/assets/premium/from-above.jpg';
import halfCorrected from '@/assets/premium/half-corrected.jpg';
import { IconCircle } from '../../Icon';
import { HeatOverlay } from '../../par/HeatOverlay';
import { ParMarker } from '../../par/ParMarker';
import { Lettering } from './parts';

const READINGS = [
  { x: 0.08, y: 0.2, par: 150 },
  { x: 0.29, y: 0.36, par: 380 },
  { x: 0.52, y: 0.5, par: 190 },
  { x: 0.75, y: 0.34, par: 340 },
  { x: 0.1, y: 0.84, par: 80 },
  { x: 0.42, y: 0.86, par: 120 },
  { x: 0.9, y: 0.82, par: 90 },
];

function Photo({ source }: { source: number }) {
  return (
    <Image
      source={source}
      resizeMode="cover"
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}

export function ParPicture() {
  return (
    <>
      <Photo source={fromAbove} />
      <HeatOverlay points={READINGS} aspect={2} />
      {READINGS.map((point) => (
        <ParMarker key={point.par} point={point} />
      ))}
    </>
  );
}

export function ColourPicture() {
  return (
    <>
      <Photo source={halfCorrected} />
      <View className="absolute inset-0 items-center justify-center">
        <View className="absolute h-full w-0.5 bg-on-header" />
        <IconCircle icon={ChevronsLeftRight} size={32} />
      </View>
      <View className="flex-row justify-between p-3">
        {['Before', 'After'].map((side) => (
          <View key={side} className="rounded-full bg-card px-2.5 py-1">
            <Lettering colour="ink">{side}</Lettering>
          </View>
        ))}
      </View>
    </>
  );
}
