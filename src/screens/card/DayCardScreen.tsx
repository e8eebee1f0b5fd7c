import { useEffect, useState, type ReactNode } from 'react';
import { BehindPro } from '../../components/card/BehindPro';
import { CardColumn } from '../../components/card/CardColumn';
import { CardHeader } from '../../components/card/CardHeader';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Message } from '../../components/ui/Message';
import { Page } from '../../components/ui/Page';
import { Pending } from '../../components/ui/Pending';
import { earliestOpenDay } from '../../domain/access/accessRules';
import { useAccess } from '../../hooks/useAccess';
import { useOpenCard } from '../../hooks/useOpenCard';
import { isStillToCome, reopenCard, useCardStore } from '../../store/cardStore';
import { useCrisisStore } from '../../store/crisisStore';
import { useProStore } from '../../store/proStore';
import { useRecentDaysStore } from '../../store/recentDaysStore';
import type { Day } from '../../types/diary';
import { EditorSaveBar } from '../EditorSaveBar';
import { CardBody } from './CardBody';
import { CardDeleteButton } from './CardDeleteButton';
import { ReadOnlyCard } from './ReadOnlyCard';

interface Props {
  date: Day;
  onChangeDate: (date: Day) => void;
  /** Given on a screen of the card's own, which also offers Delete. */
  onBack?: () => void;
  /** Shows a draft read-only too, until Edit is pressed. */
  opensReadOnly?: boolean;
  /** Follows the read-only card. */
  ending?: ReactNode;
  /** Shown above the card. */
  children?: ReactNode;
}

/** The one screen for a day's card: the editor, or the read-only card once it is finished. */
export function DayCardScreen(props: Props) {
  const { date, onChangeDate, onBack, opensReadOnly, ending, children } = props;
  const access = useAccess();
  const { mayOpen, card, failure, retry } = useOpenCard(date);
  const [editedDate, setEditedDate] = useState<Day | null>(null);
  const isFinished = useCardStore(
    ({ open }) => card?.status === 'complete' && !open[date]?.isTouched,
  );
  const isReadOnly =
    Boolean(card) && (isFinished || (opensReadOnly === true && editedDate !== date));
  const wasJustSaved = useCardStore(({ open }) => (isReadOnly || !mayOpen) && open[date]?.wasSaved);
  const isToCome = useCardStore((state) => isStillToCome(state, date, access.today));
  const commits = useCardStore((state) => state.commits);
  const leave = useCardStore((state) => state.leave);
  const refreshRecentDays = useRecentDaysStore((state) => state.refresh);
  const showCrisisHelp = useCrisisStore((state) => state.show);
  const offerPro = useProStore((state) => state.offer);

  useEffect(() => void refreshRecentDays(), [access.today, commits, refreshRecentDays]);
  useEffect(() => () => leave(date), [date, leave]);
  // A day with no card opens in the editor, and saving its draft must not close that.
  if (opensReadOnly && card === null && editedDate !== date) setEditedDate(date);

  function edit() {
    setEditedDate(date);
    reopenCard(date);
  }

  function body() {
    if (!mayOpen)
      return <BehindPro wasJustSaved={wasJustSaved} onUnlock={() => offerPro('history')} />;
    if (isToCome) return <AppText color="secondary">This day has not come yet.</AppText>;
    if (card === undefined) return <Pending failure={failure} onRetry={retry} />;
    if (card && isReadOnly) return <ReadOnlyCard card={card} />;
    return <CardBody date={date} stored={card} />;
  }

  function bottom() {
    if (card === undefined || isToCome) return null;
    if (isReadOnly) {
      return (
        <>
          <Message tone="done" text={wasJustSaved ? 'Saved' : null} />
          <ButtonRow>
            {onBack && <CardDeleteButton date={date} />}
            <Button icon="edit-2" title="Edit" onPress={edit} />
          </ButtonRow>
        </>
      );
    }
    return (
      <EditorSaveBar
        store={useCardStore}
        formKey={date}
        noun="card"
        status={card?.status}
        onCancel={card?.status === 'complete' ? () => leave(date) : undefined}
      />
    );
  }

  const header = (
    <CardHeader
      date={date}
      today={access.today}
      earliest={earliestOpenDay(access)}
      onChangeDate={onChangeDate}
      onBack={onBack}
      onCrisisHelp={showCrisisHelp}
    />
  );
  return (
    <Page contentKey={`${date} ${isReadOnly}`} top={header} bottom={bottom()}>
      <CardColumn>
        {children}
        {body()}
        {isReadOnly && ending}
      </CardColumn>
    </Page>
  );
}
