import type { Entry } from '@reef/core/parameters/entry';
import { formatTyped, withUnit } from '@reef/core/parameters/format';
import type { Offer } from '@reef/core/parameters/slips';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Chip } from '../Choices';

interface EntryProblemProps {
  entry: Extract<Entry, { offers: Offer[] }>;
  onOffer: (offer: Offer) => void;
  onConfirm: () => void;
}

/** Says what is odd about a value, and offers each way out. */
export function EntryProblem({ entry, onOffer, onConfirm }: EntryProblemProps) {
  const isUnusual = entry.status === 'unusual';
  const headline = entry.offers[0]?.message ?? entry.message;
  return (
    <View
      className={`gap-2 rounded-xl p-3 ${isUnusual ? 'bg-warn-tint' : 'bg-bad-tint'}`}
    >
      <AppText role="alert" variant="label" colour={isUnusual ? 'warn' : 'bad'}>
        {headline}
      </AppText>
      {!isUnusual && headline !== entry.message && (
        <AppText variant="caption" colour="ink">
          {entry.message}
        </AppText>
      )}
      {(isUnusual || entry.offers.length > 0) && (
        <View className="flex-row flex-wrap gap-2">
          {entry.offers.map((offer) => {
            const meant = withUnit(
              formatTyped(offer.figure, offer.unit),
              offer.unit,
            );
            return (
              <Chip
                key={meant}
                label={`Use ${meant}`}
                onPress={() => onOffer(offer)}
              />
            );
          })}
          {isUnusual && <Chip label="Keep as typed" onPress={onConfirm} />}
        </View>
      )}
    </View>
  );
}
