import { colors } from '../../lib/theme';

interface Props {
  html: string;
}

const FRAME = { flex: 1, width: '100%', border: 0, background: colors.paper };

/** The sandbox allows no script, form or navigation. */
export function DocumentView({ html }: Props) {
  return <iframe title="Report" sandbox="allow-same-origin" srcDoc={html} style={FRAME} />;
}
