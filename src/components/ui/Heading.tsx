import type { ColorName } from '../../lib/theme';
import { AppText } from './AppText';

const LEVELS = { title: 1, sheetTitle: 2, section: 2 } as const;

/** A title is large already; any larger and "Wednesday" breaks on a small phone. */
const TITLE_SCALE_MAX = 1.6;

interface Props {
  children: string;
  variant?: keyof typeof LEVELS;
  color?: ColorName;
}

export function Heading({ children, variant = 'section', color }: Props) {
  return (
    <AppText
      role="heading"
      aria-level={LEVELS[variant]}
      variant={variant}
      maxFontSizeMultiplier={variant === 'title' ? TITLE_SCALE_MAX : undefined}
      color={color ?? (variant === 'section' ? 'secondary' : 'text')}
    >
      {children}
    </AppText>
  );
}
