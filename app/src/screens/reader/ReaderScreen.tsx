import type { ReactElement } from 'react';
import { Headline } from '../../ui/Headline';
import type { ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { LoadingLines } from './loading/LoadingLines';
import { ProblemPanel } from './loading/ProblemPanel';
import { useCard } from './loading/useCard';
import { useRedirectAnchor } from './loading/useRedirectAnchor';
import { Reader } from './Reader';
import { OriginalButton } from './tools/OriginalButton';

/** Nothing is noted of an article until its card has said, after redirects, which one it is. */
export function ReaderScreen({
  route: { params },
  navigation,
}: ScreenProps<'Reader'>): ReactElement {
  const { card, problem, retry } = useCard(params);
  const redirectAnchor = useRedirectAnchor(params.title, card);
  if (card)
    return (
      <Reader
        key={card.id}
        opened={card}
        anchor={params.anchor ?? redirectAnchor}
        highlight={params.highlight}
      />
    );

  return (
    <Screen header={<TopBar onBack={navigation.goBack} />}>
      <Headline title={params.title} />
      {problem ? <ProblemPanel problem={problem} onRetry={retry} /> : <LoadingLines />}
      {problem && problem !== 'offline' && <OriginalButton card={params} />}
    </Screen>
  );
}
