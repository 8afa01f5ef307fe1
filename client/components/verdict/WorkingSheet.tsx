import type { Verdict } from '@reef/core/verdict/verdict';
import { explainVerdict } from '@reef/core/verdict/working';
import { useClock } from '@/hooks/clock';
import { useSourceNamer, useUnit } from '@/hooks/verdicts';
import { AppText } from '../AppText';
import { Section } from '../Section';
import { Sheet } from '../Sheet';

function Working({ verdict }: { verdict: Verdict }) {
  const parts = explainVerdict(verdict, useUnit(verdict.parameter), useClock());
  const nameOf = useSourceNamer();
  const { headline, series } = verdict;
  return (
    <>
      {parts.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          {paragraphs.map((text) => (
            <AppText key={text} className="px-1">
              {text}
            </AppText>
          ))}
        </Section>
      ))}
      {headline && series.length > 1 && (
        <AppText variant="caption" className="px-1">
          Sources are never mixed. Trend, drift and stability here come from:{' '}
          {nameOf(headline.newest)}.
        </AppText>
      )}
    </>
  );
}

interface WorkingSheetProps {
  verdict: Verdict;
  visible: boolean;
  onClose: () => void;
}

export function WorkingSheet({ verdict, ...sheet }: WorkingSheetProps) {
  return (
    <Sheet title="How this is worked out" {...sheet}>
      <Working verdict={verdict} />
    </Sheet>
  );
}
