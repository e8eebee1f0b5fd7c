import { StyleSheet, View } from 'react-native';
import { mayReportOn, type Access } from '../../domain/access/accessRules';
import { PRESET_TITLES } from '../../domain/report/rangeRules';
import { colors, space } from '../../lib/theme';
import { REPORT_PRESETS, type ReportPreset } from '../../types/preferences';
import { AppText } from '../ui/AppText';
import { Choice } from '../ui/Choice';
import { layout } from '../ui/layout';

interface Props {
  selected: ReportPreset;
  access: Access;
  onSelect: (preset: ReportPreset) => void;
}

/** The Pro mark sits on a chip's edge and takes no room, so nothing moves after a purchase. */
export function PeriodChips({ selected, access, onSelect }: Props) {
  return (
    <View role="radiogroup" aria-label="Period" collapsable={false} style={layout.wrap}>
      {REPORT_PRESETS.map((preset) => {
        const needsPro = !mayReportOn(access, preset);
        return (
          <View key={preset} style={styles.slot}>
            <Choice
              role="radio"
              title={PRESET_TITLES[preset]}
              hint={needsPro ? 'Needs Pro' : undefined}
              isChecked={preset === selected}
              isTabStop={preset === selected}
              onPress={() => onSelect(preset)}
            />
            {needsPro && (
              <AppText aria-hidden allowFontScaling={false} color="lavender" style={styles.mark}>
                PRO
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, maxWidth: '100%' },
  mark: {
    position: 'absolute',
    top: -5,
    right: space.lg,
    paddingHorizontal: space.xs,
    backgroundColor: colors.page,
    fontSize: 10,
    lineHeight: 12,
    fontWeight: '700',
    letterSpacing: 0.5,
    pointerEvents: 'none',
  },
});
