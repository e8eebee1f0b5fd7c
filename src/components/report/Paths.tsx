import Svg, { Path } from 'react-native-svg';

export interface PathsProps {
  width: number;
  height: number;
  paths: { d: string; fill: string; stroke: string; strokeWidth: number; opacity?: number }[];
}

/** Shapes for the eye only. */
export function Paths({ width, height, paths }: PathsProps) {
  return (
    <Svg aria-hidden width={width} height={height}>
      {paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </Svg>
  );
}
