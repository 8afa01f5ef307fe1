import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';
import { Icon } from '../../Icon';
import { Desk, Lettering, Slip } from './parts';

const SHOP = 'Coral Cove';
const TOTAL = '58.40';

const ITEMS = [
  ['Salt', '42.00'],
  ['Mysis', '6.50'],
  ['Carbon', '9.90'],
];

const EXPENSE = [
  ['Shop', SHOP],
  ['Date', '14 March'],
  ['Total', `$${TOTAL}`],
];

export function ReceiptPicture() {
  return (
    <Desk>
      <View className="flex-1 -rotate-3 gap-1 rounded-sm bg-card p-2">
        <View className="items-center rounded bg-good-tint py-0.5">
          <Lettering variant="overline" colour="good">
            {SHOP}
          </Lettering>
        </View>
        <Lettering className="text-center">14 March</Lettering>
        <View className="border-y border-line p-1">
          {ITEMS.map(([item, price]) => (
            <View key={item} className="flex-row justify-between">
              <Lettering>{item}</Lettering>
              <Lettering>{price}</Lettering>
            </View>
          ))}
        </View>
        <View className="flex-row justify-between rounded bg-good-tint px-1 py-0.5">
          <Lettering colour="good">TOTAL</Lettering>
          <Lettering colour="good">{TOTAL}</Lettering>
        </View>
      </View>
      <Icon icon={ArrowRight} colour="on-header" />
      <Slip className="flex-1 gap-1">
        {EXPENSE.map(([label, value]) => (
          <View key={label}>
            <Lettering>{label}</Lettering>
            <Lettering variant="label" colour="ink">
              {value}
            </Lettering>
          </View>
        ))}
      </Slip>
    </Desk>
  );
}

const REPORT_ROWS = [
  ['Alkalinity', '7.6 dKH', 'falling'],
  ['Calcium', '430 ppm', 'steady'],
  ['Nitrate', '8 ppm', 'rising'],
];

export function ExportPicture() {
  return (
    <Desk>
      <View className="flex-1">
        <Slip className="mr-6 gap-0.5 pb-5">
          <Lettering variant="label" colour="ink">
            # Reef tank: Display
          </Lettering>
          <Lettering colour="violet">## Status and targets</Lettering>
          {REPORT_ROWS.map((cells) => (
            <View key={cells[0]} className="flex-row">
              {cells.map((cell) => (
                <Lettering key={cell} className="flex-1">
                  | {cell}
                </Lettering>
              ))}
            </View>
          ))}
        </Slip>
        <View className="-mt-3 self-end rounded-2xl rounded-br-sm bg-violet px-3 py-2">
          <Lettering variant="label" colour="on-primary">
            Why is my alkalinity falling?
          </Lettering>
        </View>
      </View>
    </Desk>
  );
}
