/** gifted-charts is too large for the launch. In a browser it is a file of its own. */
export const loadChart = () => import('../../components/report/DayChart');
