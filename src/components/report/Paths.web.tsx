import type { PathsProps } from './Paths';

const FITS_ROW = { maxWidth: '100%', flexShrink: 0 };

/** A browser draws SVG itself, so react-native-svg stays in the chart's file. */
export function Paths({ width, height, paths }: PathsProps) {
  return (
    <svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`0 0 ${width} ${height}`}
      style={FITS_ROW}
    >
      {paths.map((path, index) => (
        <path key={index} {...path} />
      ))}
    </svg>
  );
}
