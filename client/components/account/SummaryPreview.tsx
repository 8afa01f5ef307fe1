import type { SummaryFrequency } from '@reef/core/mail/contract';
import { View } from 'react-native';
import { useSummaryPreview } from '@/hooks/account';
import { AppText } from '../AppText';
import { ListCard } from '../Card';
import { Loaded } from '../Loaded';
import { Notice } from '../Notice';
import { Section } from '../Section';

export function SummaryPreview({ frequency }: { frequency: SummaryFrequency }) {
  return (
    <Loaded query={useSummaryPreview(frequency)}>
      {({ subject, sections }) =>
        sections.length === 0 ? (
          <Notice message="Add a tank, and its summary will show here." />
        ) : (
          <>
            <AppText variant="strong">{subject}</AppText>
            {sections.map(({ heading, lines }, tank) => (
              <Section key={tank} title={heading}>
                <ListCard>
                  {lines.map(({ title, detail, urgent }, line) => (
                    <View key={line} className="px-4 py-2.5">
                      <AppText variant="strong" colour={urgent ? 'bad' : 'ink'}>
                        {title}
                      </AppText>
                      <AppText variant="caption">{detail}</AppText>
                    </View>
                  ))}
                </ListCard>
              </Section>
            ))}
          </>
        )
      }
    </Loaded>
  );
}
