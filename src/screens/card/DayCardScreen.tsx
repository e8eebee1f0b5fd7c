import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BehindPro } from '../../components/card/BehindPro';
import { DateStepper } from '../../components/card/DateStepper';
import { CrisisButton } from '../../components/crisis/CrisisButton';
import { AppText } from '../../components/ui/AppText';
import { BackButton } from '../../components/ui/BackButton';
import { Page } from '../../components/ui/Page';
import { Pending } from '../../components/ui/Pending';
import { StatusBadge } from '../../components/ui/StatusBadge';
import { earliestOpenDay } from '../../domain/access/accessRules';
import { STATUS_WORDS } from '../../domain/card/answerWording';
import { useAccess } from '../../hooks/useAccess';
import { useOpenCard } from '../../hooks/useOpenCard';
import { monthAndDay } from '../../lib/dayLabels';
import { isStillToCome, useCardStore } from '../../store/cardStore';
import { useCrisisStore } from '../../store/crisisStore';
import { useProStore } from '../../store/proStore';
import type { Day } from '../../types/diary';
import { EditorSaveBar } from '../EditorSaveBar';
import { CardBody } from './CardBody';

interface Props {
  date: Day;
  onChangeDate: (date: Day) => void;
  onBack?: () => void;
  /** Shown under the date. */
  children?: ReactNode;
}

/** The one card editor, for the Today tab and for Edit. */
export function DayCardScreen({ date, onChangeDate, onBack, children }: Props) {
  const access = useAccess();
  const { mayOpen, record, failure, retry } = useOpenCard(date);
  const wasJustSaved = useCardStore((state) => !mayOpen && state.open[date]?.wasSaved);
  const isToCome = useCardStore((state) => isStillToCome(state, date, access.today));
  const showCrisisHelp = useCrisisStore((state) => state.show);
  const offerPro = useProStore((state) => state.offer);
  const status = record?.card?.status;

  const top = (
    <>
      {onBack && <BackButton onPress={onBack} />}
      {record ? (
        <StatusBadge
          mark={status ?? 'missing'}
          word={`${monthAndDay(date)}: ${status ? STATUS_WORDS[status] : 'No card yet'}`}
        />
      ) : (
        <View />
      )}
      <CrisisButton onPress={showCrisisHelp} />
    </>
  );

  return (
    <Page
      top={top}
      bottom={record && !isToCome && <EditorSaveBar store={useCardStore} formKey={date} />}
    >
      <DateStepper
        date={date}
        today={access.today}
        earliest={earliestOpenDay(access)}
        onChange={onChangeDate}
      />
      {children}
      {!mayOpen && <BehindPro wasJustSaved={wasJustSaved} onUnlock={() => offerPro('history')} />}
      {isToCome && <AppText color="secondary">This day has not come yet.</AppText>}
      {mayOpen &&
        !isToCome &&
        (record ? (
          <CardBody key={date} date={date} record={record} />
        ) : (
          <Pending failure={failure} onRetry={retry} />
        ))}
    </Page>
  );
}
