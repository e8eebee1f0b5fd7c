let chart: typeof import('../../components/report/DayChart') | undefined;

/** gifted-charts is too large for the launch. In a browser it is a file of its own. */
export const loadChart = async () => (chart ??= await import('../../components/report/DayChart'));

/** Lets a row open with its chart in the same frame. */
export const chartIfLoaded = () => chart;
