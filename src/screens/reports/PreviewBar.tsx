import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { layout } from '../../components/ui/layout';
import { hasUnsavedWork, wordIncluded, wordLooseEnds } from '../../domain/report/looseEnds';
import { space } from '../../lib/theme';
import { usePrepStore } from '../../store/prepStore';
import { useReportStore } from '../../store/reportStore';
import { PrepFailure } from './PrepFailure';
import { usePeriod } from './usePeriod';

/** The bar stays on screen, so its words may only grow this much. */
const LINE = { variant: 'small', numberOfLines: 3, maxFontSizeMultiplier: 1.4 } as const;

export function PreviewBar() {
  const navigation = useNavigation();
  const cannotReport = usePeriod().problem !== null;
  const looseEnds = useReportStore((state) => state.reading?.looseEnds);
  const includeChains = useReportStore((state) => state.chainsOnFor !== null);
  const includeNotes = usePrepStore((state) => state.includeNotes);

  return (
    <>
      <PrepFailure />
      <View style={layout.spread}>
        {looseEnds && (
          <AppText {...LINE} color={hasUnsavedWork(looseEnds) ? 'amber' : 'text'}>
            {wordLooseEnds(looseEnds) ?? 'Nothing to review'}
          </AppText>
        )}
        <AppText {...LINE} color="secondary">
          {wordIncluded({ includeNotes, includeChains })}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          title="Review"
          disabled={cannotReport}
          style={styles.review}
          onPress={() => navigation.navigate('ReportReview')}
        />
        <Button
          look="primary"
          title="Preview"
          disabled={cannotReport}
          style={styles.preview}
          onPress={() => navigation.navigate('ReportPreview')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: 2 },
  review: { flexGrow: 1 },
  preview: { flexGrow: 4 },
});
